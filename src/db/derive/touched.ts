import type { Day } from '@/domain/measures/calendar';
import type { Envelope } from '@/domain/records/envelope';
import type { RecordKind } from '@/domain/records/schemas';
import { READING_KINDS } from '@/domain/records/traits';
import { type Fuel, isOneOf } from '@/domain/records/vocabulary';
import { sql } from '@/libraries/drizzle';

import { isAmong } from '../bulk';
import type { Db } from '../connection';
import { fills, recordTables } from '../schema';

type Place = { vehicleId: string; date: Day; fuel?: Fuel | null };

/** The days and fuels of one vehicle whose readings changed. */
export type Span = { from: Day; to: Day; fuels: Set<Fuel> };

export function widen(span: Span, { date, fuel }: Omit<Place, 'vehicleId'>) {
  if (date < span.from) span.from = date;
  if (date > span.to) span.to = date;
  if (fuel) span.fuels.add(fuel);
}

/** What a transaction has changed, so that only those figures are worked out again. */
export class Touched {
  readonly spans = new Map<string, Span>();
  readonly vehicles = new Set<string>();
  readonly series = new Set<string>();

  /** Call before the rows change: where a record was matters as much as where it goes. */
  async note(db: Db, kind: RecordKind, envelopes: Envelope[], formerIds: string[]) {
    const ids = envelopes.map(({ id }) => id);
    if (kind === 'vehicle') ids.forEach((id) => this.vehicles.add(id));
    if (kind === 'series') ids.forEach((id) => this.series.add(id));
    for (const { data } of envelopes) if (data && 'seriesId' in data && data.seriesId) this.series.add(data.seriesId);
    if (!isOneOf(READING_KINDS, kind)) return;

    for (const { data } of envelopes) if (data) this.reach(data as Place);
    if (formerIds.length === 0) return;
    const table = recordTables[kind];
    const before = await db
      .select({ vehicleId: table.vehicleId, date: table.date, fuel: kind === 'fill' ? fills.fuel : sql<null>`null` })
      .from(table)
      .where(isAmong(table.id, formerIds));
    for (const place of before) this.reach(place);
  }

  clear() {
    this.spans.clear();
    this.vehicles.clear();
    this.series.clear();
  }

  private reach(place: Place) {
    const span = this.spans.get(place.vehicleId) ?? { from: place.date, to: place.date, fuels: new Set() };
    this.spans.set(place.vehicleId, span);
    widen(span, place);
  }
}
