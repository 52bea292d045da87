import { and, eq, getTableColumns, isNotNull, not } from 'drizzle-orm';

import { type Day, monthOf } from '@/domain/measures/calendar';

import type { Db } from '../connection';
import { series, vehicles } from '../schema';
import { openReminders } from './reminders';
import { costsByMonth } from './totals';
import { allVehicles } from './vehicles';

/** All that the widgets are made from. It holds nothing of a renter. */
export const widgetFacts = async (db: Db, today: Day) => ({
  vehicles: await allVehicles(db),
  reminders: await openReminders(db, { today }),
  totals: await costsByMonth(db, { from: monthOf(today) }),
  runningSeries: await db
    .select(getTableColumns(series))
    .from(series)
    .innerJoin(vehicles, eq(vehicles.id, series.vehicleId))
    .where(and(isNotNull(series.nextDate), not(vehicles.archived))),
});

export type WidgetFacts = Awaited<ReturnType<typeof widgetFacts>>;
