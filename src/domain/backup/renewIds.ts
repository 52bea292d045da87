import { derivedId } from '../records/ids';
import type { RecordKind } from '../records/schemas';
import { traitsOf } from '../records/traits';
import { successorId } from '../reminders/reminderSchedule';
import type { LogContents, Stamped } from './archive';

/**
 * What the account has deleted comes back under a new id, and a deleted vehicle's records with it. The new ids
 * derive from the old ones, so restoring twice, or on two devices, makes no copies.
 */
function newIdsFor({ records }: LogContents, deletedIds: Set<string>) {
  const renewed = new Map<string, string>();
  const current = (id: string) => renewed.get(id) ?? id;
  function renew(id: string, vehicleId = id) {
    let candidate = renewed.has(vehicleId) ? derivedId(id, current(vehicleId)) : id;
    while (deletedIds.has(candidate)) candidate = derivedId(candidate, 'restored');
    if (candidate !== id) renewed.set(id, candidate);
  }

  for (const { id } of records.vehicle) renew(id);
  for (const [kind, list] of Object.entries(records) as [RecordKind, Stamped[]][]) {
    if (kind === 'vehicle' || !traitsOf(kind).renewsId) continue;
    for (const record of list) renew(record.id, 'vehicleId' in record ? record.vehicleId : undefined);
  }

  // Occurrences and successors must keep the ids that their series and predecessors give them.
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
  return current;
}

/** `idOf` gives a record's id after the restore, and `renew` the record with all its references following. */
export function idRenewal(contents: LogContents, deletedIds: Set<string>) {
  const idOf = newIdsFor(contents, deletedIds);
  // An id is unique, so whatever equals one refers to it, and no list of references is needed.
  function renew<T>(value: T): T {
    if (typeof value === 'string') return idOf(value) as T;
    if (Array.isArray(value)) return value.map(renew) as T;
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, renew(part)])) as T;
  }
  return { idOf, renew };
}
