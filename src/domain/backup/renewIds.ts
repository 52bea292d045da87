import { seriesIdOf } from '../costs/recurring';
import { derivedId } from '../records/ids';
import type { RecordKind } from '../records/schemas';
import { successorId } from '../reminders/reminderSchedule';
import { isFinalDelete } from '../sync/syncProtocol';
import type { LogContents, Stamped } from './contents';

/** What the log knows of each id, live or deleted. */
export type KnownIds = Map<string, { kind: RecordKind; vehicleId: string | null; deleted: boolean }>;

/**
 * A vehicle's deletion is final, so it comes back under a new id, and its records with it. The new ids derive from
 * the old ones, so restoring twice, or on two devices, makes no copies. A record that the log still knows, as one
 * that was moved to another vehicle, keeps the id that it has there.
 */
function newIdsFor({ records }: LogContents, known: KnownIds) {
  const renewed = new Map<string, string>();
  const current = (id: string) => renewed.get(id) ?? id;
  const isGone = (id: string) => [known.get(id)].some((version) => version?.deleted && isFinalDelete(version));

  /** The id, and after each that was deleted, the one that a restore gives or gave in its place. */
  function lineage(id: string): string[] {
    return known.get(id)?.deleted ? [id, ...lineage(derivedId(id, 'restored'))] : [id];
  }
  function choose(id: string, candidates: string[]) {
    const usable = candidates.filter((each) => !isGone(each));
    const live = usable.find((each) => known.get(each)?.deleted === false);
    const chosen = live ?? usable.find((each) => known.has(each)) ?? usable.at(-1) ?? id;
    if (chosen === id) renewed.delete(id);
    else renewed.set(id, chosen);
  }

  const laterVehicleIds = new Map(records.vehicle.map(({ id }) => [id, lineage(id).slice(1)]));
  for (const record of Object.values<Stamped[]>(records).flat()) {
    let { id } = record;
    const later = ('vehicleId' in record && laterVehicleIds.get(record.vehicleId)) || [];
    choose(record.id, [record.id, ...later.map((vehicleId) => (id = derivedId(id, vehicleId)))].flatMap(lineage));
  }

  // What takes its id from another record must keep the one that it is given.
  const seriesIds = new Set(records.series.map(({ id }) => id));
  for (const { id, seriesId } of records.expense)
    if (seriesId && seriesIds.has(seriesId) && seriesId === seriesIdOf(id) && !known.has(current(seriesId)))
      choose(seriesId, lineage(seriesIdOf(current(id))));
  for (const { id, seriesId, period } of records.expense)
    if (seriesId && period !== null && id === derivedId(seriesId, period))
      renewed.set(id, derivedId(current(seriesId), period));
  const reminderIds = new Set(records.reminder.map(({ id }) => id));
  const successors = new Set([...reminderIds].map(successorId));
  for (const first of reminderIds) {
    if (successors.has(first)) continue;
    for (let id = first; reminderIds.has(successorId(id)); id = successorId(id))
      renewed.set(successorId(id), successorId(current(id)));
  }
  // A reminder may have been completed by an occurrence that nobody edited, which is no record.
  const completing = new Set(records.reminder.map(({ doneBy }) => doneBy));
  for (const { id, startDate } of records.series) {
    if (!renewed.has(id) || completing.size === 0) continue;
    const lastYear = Math.max(0, ...records.reminder.map(({ doneOn }) => Number(doneOn?.slice(0, 4) ?? 0)));
    for (let period = 0; period < 12 * (lastYear - Number(startDate.slice(0, 4)) + 2); period++)
      if (completing.has(derivedId(id, period))) renewed.set(derivedId(id, period), derivedId(current(id), period));
  }
  return { idOf: current, renewals: [...laterVehicleIds.values()].filter((ids) => ids.length > 0) };
}

/**
 * `idOf` gives a record's id after the restore, and `renew` the record with all its references following.
 * `renewals` has the later ids of each vehicle that had been deleted.
 */
export function idRenewal(contents: LogContents, known: KnownIds) {
  const { idOf, renewals } = newIdsFor(contents, known);
  // An id is unique, so whatever equals one refers to it, and no list of references is needed.
  function renew<T>(value: T): T {
    if (typeof value === 'string') return idOf(value) as T;
    if (Array.isArray(value)) return value.map(renew) as T;
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, renew(part)])) as T;
  }
  return { idOf, renew, renewals };
}

/** The ids that such renewals would have given a copy of this record. */
export const copyIdsOf = (id: string, renewals: string[][]) =>
  renewals.flatMap((vehicleIds) =>
    vehicleIds.map((_, first) => vehicleIds.slice(first).reduce((copy, vehicleId) => derivedId(copy, vehicleId), id)),
  );
