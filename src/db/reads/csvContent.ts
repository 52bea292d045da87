import { sql } from 'drizzle-orm';

import type { CsvContent, CsvRecord } from '@/domain/csv/writeCsv';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { pagedRecords } from './pagedRows';
import type { CostScope } from './totals';
import { allVehicles } from './vehicles';

/** A fill-up or job carries its own cost, so the expense that is linked to it is not listed again. */
export async function csvContent(db: Db, { vehicleId, withArchived, from, to }: CostScope): Promise<CsvContent> {
  const vehicles = (await allVehicles(db)).filter(({ id, archived }) =>
    vehicleId ? id === vehicleId : withArchived || !archived,
  );
  const owned = isAmong(
    sql`vehicleId`,
    vehicles.map(({ id }) => id),
  );
  const inScope = sql`${owned} and substr(date, 1, 7) between ${from ?? ''} and ${to ?? '9999'}`;
  const records: CsvRecord[] = [];
  for (const kind of ['fill', 'job', 'expense', 'reading'] as const) {
    const where = kind === 'expense' ? sql`${inScope} and source = 'own'` : inScope;
    for (const record of await pagedRecords(db, kind, where))
      records.push(Object.assign(record, { kind }) as CsvRecord);
  }
  return { vehicles, records };
}
