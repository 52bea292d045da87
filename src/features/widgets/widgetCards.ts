import type { OpenReminder } from '@/db/reads/reminders';
import type { WidgetFacts } from '@/db/reads/widgets';
import { type Day, lastDayOf, monthOf, plusDays, shiftMonth } from '@/domain/measures/calendar';
import { type DaySpan, monthTotalsAhead, remindersAhead } from '@/domain/widgets/daysAhead';
import {
  APP_LINK,
  type WidgetCard,
  type WidgetKind,
  type WidgetRow,
  type WidgetTimelines,
} from '@/domain/widgets/widgets';
import { reminderStatus, reminderTitle } from '@/features/reminders';
import { type Format, joinDetails } from '@/i18n/format';
import { activeAmong } from '@/store/queries/useVehicles';

const MONTHS_AHEAD = 12;
const TONES = { upcoming: 'muted', due: 'due', overdue: 'bad' } as const;
const ROUTES: Record<WidgetKind, string> = { upcoming: '/reminders', expenses: '/statistics', vehicle: '/' };

function card({ t }: Format, kind: WidgetKind, from: Day, content: Partial<WidgetCard>): WidgetCard {
  const link = APP_LINK + ROUTES[kind];
  return { from, title: t(`widgets.name.${kind}`), figure: '', note: '', rows: [], link, ...content };
}

/** It names the date, because "in 3 days" would be wrong tomorrow. */
function reminderRow(format: Format, reminder: OpenReminder, vehicleName?: string): WidgetRow {
  const { dueDate, outlook } = reminder;
  const when = dueDate && outlook.decidedBy === 'date' ? format.day(dueDate) : reminderStatus(format, reminder);
  // A distance already reads "400 km overdue".
  const saysState =
    outlook.state === 'upcoming' || (outlook.decidedBy === 'distance' && (outlook.distanceLeft ?? 0) <= 0);
  return {
    title: reminderTitle(format, reminder),
    detail: joinDetails(!saysState && format.t(`reminder.state.${outlook.state}`), when, vehicleName),
    tone: TONES[outlook.state],
  };
}

function upcomingCards(format: Format, { reminders, vehicles }: WidgetFacts, span: DaySpan) {
  const several = vehicles.filter(({ archived }) => !archived).length > 1;
  return remindersAhead(reminders, span, 2).map(({ from, reminders: next }) =>
    card(format, 'upcoming', from, {
      note: next.length === 0 ? format.t('widgets.noReminders') : '',
      rows: next.map((reminder) => reminderRow(format, reminder, several ? reminder.vehicle.name : undefined)),
    }),
  );
}

const expenseCards = (format: Format, { totals, runningSeries }: WidgetFacts, span: DaySpan) =>
  monthTotalsAhead(totals, runningSeries, span).map(({ from, amount }) =>
    card(format, 'expenses', from, {
      figure: format.money(amount),
      note: joinDetails(format.heading(format.month(monthOf(from))), format.t('home.allVehicles')),
    }),
  );

function vehicleCards(format: Format, facts: WidgetFacts, span: DaySpan, activeVehicleId: string | null) {
  const vehicle = activeAmong(facts.vehicles, activeVehicleId);
  if (!vehicle) return [card(format, 'vehicle', span.today, { note: format.t('vehicle.emptyTitle') })];
  const own = facts.reminders.filter(({ vehicleId }) => vehicleId === vehicle.id);
  return remindersAhead(own, span, 1).map(({ from, reminders: next }) =>
    card(format, 'vehicle', from, {
      title: vehicle.name,
      figure: format.distance(vehicle.currentOdometer, vehicle.distanceUnit),
      note: next.length === 0 ? format.t('widgets.noReminders') : '',
      rows: next.map((reminder) => reminderRow(format, reminder)),
      link: `${APP_LINK}/vehicle/${vehicle.id}`,
    }),
  );
}

const showsTheSame = (a: WidgetCard, b?: WidgetCard) => JSON.stringify({ ...a, from: b?.from }) === JSON.stringify(b);

/** Without facts, as after sign-out, and once the cards run out, a widget asks for the app to be opened. */
export function widgetTimelines(format: Format, facts: WidgetFacts | null, activeVehicleId: string | null) {
  const { today } = format;
  const span = { today, lastDay: lastDayOf(shiftMonth(monthOf(today), MONTHS_AHEAD)) };
  const timeline = (kind: WidgetKind, cardsOf: typeof vehicleCards) => {
    const cards = facts ? cardsOf(format, facts, span, activeVehicleId) : [];
    return [
      ...cards.filter((next, index) => !showsTheSame(next, cards[index - 1])),
      card(format, kind, facts ? plusDays(span.lastDay, 1) : today, { note: format.t('widgets.openApp') }),
    ];
  };
  return {
    upcoming: timeline('upcoming', upcomingCards),
    expenses: timeline('expenses', expenseCards),
    vehicle: timeline('vehicle', vehicleCards),
  } satisfies WidgetTimelines;
}
