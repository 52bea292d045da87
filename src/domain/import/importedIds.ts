import type { Day } from '../measures/calendar';
import { toMetres } from '../measures/units';
import { derivedId } from '../records/ids';
import type { Car, Entry } from './model';
import { wordsOf } from './words';

// An imported record's id follows from its row and its vehicle. So it is known again after any correction, and two
// devices that import one file make the same records.

const VEHICLE_DIGITS = 12;

/** A row as the file has it, whatever the user answers about units and currencies. */
export function rowFacts(entry: Entry) {
  // In tenths of the file's unit.
  const written = (metres: number | null) =>
    metres && Math.round((10_000 * metres) / toMetres(1000, entry.car.distanceUnit ?? 'km'));
  switch (entry.kind) {
    case 'fill':
      return `fill|${written(entry.odometer)}|${written(entry.trip)}|${entry.quantity}|${entry.fuel}`;
    case 'job':
      return `job|${written(entry.odometer)}|${entry.amount}|${entry.type}`;
    case 'expense':
      return `expense|${entry.amount}|${entry.category}`;
    case 'reminder':
      return `reminder|${written(entry.dueOdometer)}|${entry.type}|${entry.title}`;
    case 'payout':
      return `payout|${entry.reference}`;
    default:
      return `${entry.kind}|${written(entry.odometer)}`;
  }
}

export const dayOfEntry = (entry: Entry) => (entry.kind === 'reminder' ? (entry.dueDate ?? '9999-99-99') : entry.date);

/** FNV-1a with a last mix. SHA-1, as in `derivedId`, would take seconds for a long file on a phone. */
function hash(text: string, seed: number) {
  let state = seed;
  for (let at = 0; at < text.length; at++) state = Math.imul(state ^ (state >>> 15) ^ text.charCodeAt(at), 0x01000193);
  return Math.imul(state ^ (state >>> 16), 0x85ebca6b);
}

const HEX_BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/** The first byte is the highest. */
const byteOf = (word: number, place: number) => HEX_BYTES[(word >>> (24 - 8 * place)) & 0xff] ?? '';

/**
 * The start of a row's id. Equal rows are numbered, since two equal tolls on one day are two tolls. With the date
 * first, each id lands beside the last in SQLite's indexes.
 */
export function rowName(day: Day, facts: string, count = 1) {
  const a = hash(facts, 0x811c9dc5 + count);
  const b = hash(facts, 0x9e3779b9 - count);
  const date = day.slice(0, 4) + day.slice(5, 7) + day.slice(8);
  return [date, byteOf(a, 0) + byteOf(a, 1), byteOf(a, 2) + byteOf(b, 0), byteOf(b, 1) + byteOf(b, 2), ''].join('-');
}

export const importedId = (rowName: string, vehicleId: string) => rowName + vehicleId.slice(-VEHICLE_DIGITS);

/** The id that the row got if the question about its dates was answered the other way. */
export const withDayAndMonthSwapped = (id: string) => id.replace(/^(....)(..)(..)/, '$1$3$2');

/** By its oldest row, so that a later export of the same log names the same vehicle. */
export function importedVehicleId(car: Car, entries: Entry[]) {
  let [firstDay, firstEntries]: [Day, Entry[]] = ['none', []];
  for (const entry of entries) {
    const day = dayOfEntry(entry);
    if (day === firstDay) firstEntries.push(entry);
    else if (day < firstDay) {
      firstDay = day;
      firstEntries = [entry];
    }
  }
  const [firstRow = ''] = firstEntries.map(rowFacts).sort();
  return derivedId('imported', wordsOf(car.plate || car.name), firstDay, firstRow);
}
