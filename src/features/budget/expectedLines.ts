import type { IconName } from '@/components/display/AppIcon';
import type { VehicleRow } from '@/db/schema';
import { sumOfAmounts } from '@/domain/costs/amounts';
import { type CostForecast, RATE_DAYS } from '@/domain/costs/forecast';
import { reminderTitle } from '@/features/reminders';
import { type Format, joinDetails, NO_FIGURE } from '@/i18n/format';

export type WorkingStep = { title: string; detail: string; figure?: string };

/** One part of the forecast, with its method. A fleet has hundreds of steps, so they are worded only when opened. */
export type ExpectedLine = WorkingStep & { icon: IconName; method: string; steps: () => WorkingStep[] };

/** Gives nothing where there is only one vehicle to speak of. */
type VehicleNamer = (vehicleId: string) => string | undefined;

/** "Insurance, 3 × €50.00 · 2 more" */
function summaryOf<Group>({ t }: Format, [first, ...others]: Group[], stepOf: (group: Group) => WorkingStep) {
  if (!first) return undefined;
  const { title, detail } = stepOf(first);
  return joinDetails(`${title}, ${detail}`, others.length > 0 && t('forecast.more', { number: others.length }));
}

/** Items with one key become one step, the dearest first. */
function groupedBy<Item extends { amount: number | null }>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, { first: Item; all: Item[] }>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? { first: item, all: [] };
    group.all.push(item);
    groups.set(keyOf(item), group);
  }
  return [...groups.values()].sort((a, b) => sumOfAmounts(b.all) - sumOfAmounts(a.all));
}

function recurringLine(format: Format, { recurring }: CostForecast, nameOf: VehicleNamer): ExpectedLine {
  const { t, money, dayInYear } = format;
  const groups = groupedBy(recurring, ({ seriesId, amount }) => `${seriesId} ${amount}`);
  const stepOf = ({ first, all }: (typeof groups)[number]) => ({
    title: first.note || t(`category.${first.category}`),
    detail: `${all.length} × ${money(first.amount)}`,
    figure: money(sumOfAmounts(all)),
    when: joinDetails(t('forecast.next', { date: dayInYear(first.date) }), nameOf(first.vehicleId)),
  });
  return {
    icon: 'repeat-outline',
    title: t('forecast.recurring.title'),
    detail: summaryOf(format, groups, stepOf) ?? t('forecast.nothingDue'),
    figure: format.roundMoney(sumOfAmounts(recurring)),
    method: t('forecast.recurring.method'),
    steps: () => groups.map(stepOf).map(({ when, ...step }) => ({ ...step, detail: joinDetails(step.detail, when) })),
  };
}

function runningLine(format: Format, { running, daysLeft }: CostForecast, nameOf: VehicleNamer): ExpectedLine {
  const { t, money } = format;
  const rated = running.filter(({ dailyRate }) => dailyRate !== null);
  const rate = money(rated.reduce((sum, { dailyRate }) => sum + (dailyRate ?? 0), 0));
  const days = Math.max(...rated.map((each) => each.days));
  const span = days === RATE_DAYS.most ? 'overYear' : 'overDays';
  // A sum of rates over different spans is no rate over any one of them.
  const rateText = rated.every((each) => each.days === days)
    ? t(`forecast.running.${span}`, { rate, days })
    : t('forecast.running.aDay', { rate });
  return {
    icon: 'navigate-outline',
    title: t('forecast.running.title'),
    detail: rated.length === 0 ? t('forecast.running.tooLittle') : rateText,
    figure: rated.length > 0 ? format.roundMoney(sumOfAmounts(rated)) : NO_FIGURE,
    method: t('forecast.running.method', RATE_DAYS),
    steps: () =>
      running.map((each) => ({
        title: nameOf(each.vehicleId) ?? t('forecast.running.title'),
        figure: each.amount === null ? undefined : money(each.amount),
        detail:
          each.dailyRate === null
            ? t('forecast.running.daysSoFar', { days: Math.max(0, each.days), least: RATE_DAYS.least })
            : t('forecast.running.working', {
                spent: money(each.spent),
                days: each.days,
                rate: money(each.dailyRate),
                count: daysLeft,
              }),
      })),
  };
}

function plannedLine(format: Format, { planned, undatedReminders }: CostForecast, nameOf: VehicleNamer): ExpectedLine {
  const { t, money } = format;
  const groups = groupedBy(planned, ({ reminderId }) => reminderId);
  const stepOf = ({ first, all }: (typeof groups)[number]) => ({
    title: reminderTitle(format, first),
    detail: joinDetails(
      first.date === format.today ? t('forecast.planned.now') : format.dayInYear(first.date),
      all.length > 1 && t('forecast.planned.times', { number: all.length }),
      t(first.amount === null ? 'forecast.planned.noCost' : 'forecast.planned.asLastTime'),
      nameOf(first.vehicleId),
    ),
    figure: first.amount === null ? undefined : money(sumOfAmounts(all)),
  });
  const isUnknown = planned.length > 0 && planned.every(({ amount }) => amount === null);
  const undated = undatedReminders > 0 ? [t('forecast.planned.undated', { count: undatedReminders })] : [];
  return {
    icon: 'construct-outline',
    title: t('forecast.planned.title'),
    detail:
      summaryOf(format, groups, stepOf) ?? t(undated.length > 0 ? 'forecast.running.tooLittle' : 'forecast.nothingDue'),
    figure: isUnknown ? NO_FIGURE : format.roundMoney(sumOfAmounts(planned)),
    method: [t('forecast.planned.method'), ...undated].join(' '),
    steps: () => groups.map(stepOf),
  };
}

export function expectedLines(format: Format, forecast: CostForecast, vehicles: VehicleRow[]) {
  const inUse = vehicles.filter(({ archived }) => !archived);
  const names = new Map(inUse.length > 1 ? inUse.map(({ id, name }) => [id, name]) : []);
  return [recurringLine, runningLine, plannedLine].map((line) => line(format, forecast, (id) => names.get(id)));
}
