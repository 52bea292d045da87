import type { Day } from '@/domain/measures/calendar';

import type { Db } from '../connection';
import { settleMarks } from './marks';
import { settleOccurrences } from './occurrences';
import { settleOdometerRange } from './odometerRange';
import { settleTanks } from './tanks';
import type { Touched } from './touched';

export { Touched } from './touched';

export async function settleDerived(db: Db, touched: Touched, today: Day) {
  for (const [vehicleId, span] of touched.spans) {
    await settleMarks(db, vehicleId, span);
    for (const fuel of span.fuels) await settleTanks(db, { vehicleId, fuel, from: span.from, to: span.to });
  }
  await settleOdometerRange(db, [...touched.vehicles, ...touched.spans.keys()]);
  await settleOccurrences(db, [...touched.series], today);
  touched.clear();
}
