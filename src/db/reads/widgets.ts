import { type Day, monthOf } from '@/domain/measures/calendar';

import type { Db } from '../connection';
import { scheduledSeries } from './comingPayments';
import { openReminders } from './reminders';
import { costsByMonth } from './totals';
import { allVehicles } from './vehicles';

/** All that the widgets are made from. It holds nothing of a renter. */
export const widgetFacts = async (db: Db, today: Day) => ({
  vehicles: await allVehicles(db),
  reminders: await openReminders(db, { today }),
  totals: await costsByMonth(db, { from: monthOf(today) }),
  runningSeries: await scheduledSeries(db, {}),
});

export type WidgetFacts = Awaited<ReturnType<typeof widgetFacts>>;
