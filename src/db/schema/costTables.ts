import type { ForeignAmount } from '@/domain/records/fields';
import type { DataOf } from '@/domain/records/schemas';
import type { CostCategory } from '@/domain/records/vocabulary';
import { integer, sqliteTable, text } from '@/libraries/drizzle';

import { int, json, ofVehicle, optionalJson, str } from './columns';

/** An edited occurrence is `inactive`, and counts for nothing, while it lies past today or its series' end. */
export type ExpenseSource = 'fill' | 'job' | 'own' | 'inactive';

/** Also holds derived rows: linked expenses, and occurrences that nobody has edited. Those have no version. */
export const expenses = sqliteTable('expenses', {
  ...ofVehicle(),
  category: str<CostCategory>(),
  amount: int(),
  date: str(),
  note: str(),
  seriesId: text(),
  period: integer(),
  generated: optionalJson<DataOf<'expense'>['generated']>(),
  foreign: optionalJson<ForeignAmount>(),
  // derived
  search: str(),
  source: str<ExpenseSource>(),
});

export const series = sqliteTable('series', {
  ...ofVehicle(),
  category: str<CostCategory>(),
  note: str(),
  repeat: str<DataOf<'series'>['repeat']>(),
  startDate: str(),
  endDate: text(),
  prices: json<DataOf<'series'>['prices']>(),
  interrupted: optionalJson<DataOf<'series'>['interrupted']>(),
  rescheduled: optionalJson<DataOf<'series'>['rescheduled']>(),
  // derived
  nextDate: text(),
});

/** Kept by triggers on `expenses`. */
export const monthTotals = sqliteTable('monthTotals', {
  vehicleId: str(),
  month: str(),
  category: str<CostCategory>(),
  source: str<ExpenseSource>(),
  amount: int(),
});
