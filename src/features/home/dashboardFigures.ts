import type { Db } from '@/db/connection';
import { largePaymentsAhead } from '@/db/reads/comingPayments';
import { expensePage } from '@/db/reads/expenses';
import { fuelSummaries } from '@/db/reads/fuelSummaries';
import { type OpenReminder, openReminders } from '@/db/reads/reminders';
import { totalCost } from '@/db/reads/totals';
import { allVehicles } from '@/db/reads/vehicles';
import { reminders, vehicles } from '@/db/schema';
import { type Day, monthOf } from '@/domain/measures/calendar';
import { joinDetails } from '@/i18n/format';
import { and, eq, isNull, lt, ne, not, or } from '@/libraries/drizzle';
import type { StoreState } from '@/store/appStore';
import { activeAmong } from '@/store/queries/useVehicles';

const REMINDERS_SHOWN = 3;
const EXPENSES_SHOWN = 5;
const PAYMENTS_SHOWN = 2;

/** A quick look that spares ranking a whole fleet's reminders while none is overdue. */
async function mayBeOverdueElsewhere(db: Db, vehicleId: string, today: Day) {
  const found = await db
    .select({ id: reminders.id })
    .from(reminders)
    .innerJoin(vehicles, eq(vehicles.id, reminders.vehicleId))
    .where(
      and(
        ne(vehicles.id, vehicleId),
        not(vehicles.archived),
        isNull(reminders.doneOn),
        or(lt(reminders.dueDate, today), lt(reminders.dueOdometer, vehicles.currentOdometer)),
      ),
    )
    .limit(1);
  return found.length > 0;
}

/** The next three of the vehicle, or of all; and what is overdue elsewhere, listed or at least counted. */
function remindersToShow(open: OpenReminder[], vehicleId?: string) {
  const isOwn = (reminder: OpenReminder) => !vehicleId || reminder.vehicleId === vehicleId;
  const own = open.filter(isOwn);
  const overdue = open.filter(({ outlook }) => outlook.state === 'overdue');
  const shown = new Set(
    [own, overdue.filter((reminder) => !isOwn(reminder))].flatMap((list) => list.slice(0, REMINDERS_SHOWN)),
  );
  return {
    listed: open.filter((reminder) => shown.has(reminder)),
    moreOverdue: overdue.filter((reminder) => !shown.has(reminder)).length,
    hasOwn: own.length > 0,
  };
}

export const selectDashboardQuery = ({ settings, runtime }: StoreState) => ({
  activeId: settings.activeVehicleId,
  wantsAll: settings.homeShowsAll,
  today: runtime.today,
});

type Query = ReturnType<typeof selectDashboardQuery>;

/** All that Home shows. Null without a vehicle in use. */
export async function dashboardFigures(db: Db, { activeId, wantsAll, today }: Query) {
  const inUse = (await allVehicles(db)).filter(({ archived }) => !archived);
  const vehicle = activeAmong(inUse, activeId);
  if (!vehicle) return null;
  const hasSeveral = inUse.length > 1;
  const vehicleId = wantsAll && hasSeveral ? undefined : vehicle.id;
  const looksAtAll = hasSeveral && (!vehicleId || (await mayBeOverdueElsewhere(db, vehicleId, today)));
  const [total, fuels, open, payments, expenses] = await Promise.all([
    totalCost(db, { from: monthOf(today), to: monthOf(today) }),
    vehicleId ? fuelSummaries(db, vehicleId) : [],
    openReminders(db, { today, vehicleId: looksAtAll ? null : vehicleId }),
    largePaymentsAhead(db, today),
    expensePage(db, { vehicleId, limit: EXPENSES_SHOWN }),
  ]);
  return {
    vehicle,
    showsAll: !vehicleId,
    /** Empty while there is only one vehicle, which needs no naming. */
    names: Object.fromEntries(hasSeveral ? inUse.map(({ id, name, plate }) => [id, joinDetails(name, plate)]) : []),
    total: total.amount,
    fuels,
    reminders: remindersToShow(open, vehicleId),
    payments: payments.slice(0, PAYMENTS_SHOWN),
    expenses,
  };
}

export type DashboardFigures = NonNullable<Awaited<ReturnType<typeof dashboardFigures>>>;
