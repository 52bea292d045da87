import type { CsvContent, CsvRecord } from '@/domain/csv/writeCsv';
import { sql } from '@/libraries/drizzle';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { pagedRecords } from './pagedRows';
import { type CostScope, inMonths } from './totals';
import { allVehicles } from './vehicles';

/** A fill-up or job carries its own cost, so the expense that is linked to it is not listed again. */
export async function csvContent(db: Db, scope: CostScope): Promise<CsvContent> {
  const { vehicleId, withArchived } = scope;
  const vehicles = (await allVehicles(db)).filter(({ id, archived }) =>
    vehicleId ? id === vehicleId : withArchived || !archived,
  );
  const owned = isAmong(
    sql`vehicleId`,
    vehicles.map(({ id }) => id),
  );
  const inScope = sql`${owned} and ${inMonths(sql`date`, scope)}`;
  const records: CsvRecord[] = [];
  for (const kind of ['fill', 'job', 'expense', 'reading'] as const) {
    const where = kind === 'expense' ? sql`${inScope} and source = 'own'` : inScope;
    for (const record of await pagedRecords(db, kind, where))
      records.push(Object.assign(record, { kind }) as CsvRecord);
  }
  return { vehicles, records };
}
