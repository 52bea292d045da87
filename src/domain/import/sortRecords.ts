import { dequal } from 'dequal';

import { forEachWithProgress, type ReportProgress } from '../files/progress';
import { needsOdometer } from '../fuel/fillRules';
import { compareText, type Day } from '../measures/calendar';
import type { VehicleRecord } from '../records/schemas';
import { byReadingOrder, type LoggedReading, type Reading, readingsOutOfOrder } from '../vehicles/odometer';
import { countTrips, type TripRow } from './countTrips';
import type { RowNotice } from './faults';
import { type IdentifiedRow, identifyRows } from './identifyRows';
import { currencyToConvert, type Exchange, importedPrice, type Price, type Rate } from './importedPrice';
import type { Entry, PayoutEntry, PricedEntry } from './model';
import { type Planned, plannedRecord, type PlannedRecords, type RecordSettings } from './plannedRecords';
import {
  type Holdings,
  type ImportedKind,
  type Match,
  noRecords,
  type Stored,
  storedRecordFinder,
} from './storedRecords';

export type PlanSettings = RecordSettings &
  Exchange & {
    vehicleId: string; /** The file leaves open whether its days or months come first. */
    mayBeSwapped: boolean;
  };

export type Purchase = Pick<VehicleRecord, 'purchaseDate' | 'purchasePrice' | 'purchaseOdometer'> & {
  line: number;
  isRepriced: boolean;
};
/** New values for a record that is there. */
export type RecordChange = { kind: ImportedKind; id: string; fields: Record<string, unknown> };

export type SortedRecords = {
  records: PlannedRecords;
  changes: RecordChange[];
  notices: RowNotice[];
  purchase: Purchase | null;
  /** Currencies that need a rate, and have none. */
  missingRates: Set<string>;
  markedIds: Set<string>;
  /** The oldest reading that is in order. */
  firstReading: Reading | null;
};

const NO_PRICE = { amount: null, foreign: null };
const AMOUNT_FIELDS = { fill: 'total', job: 'cost', expense: 'amount' } as const;

/** A platform's rows change between exports. A cancellation keeps the day on which it was first seen. */
function payoutChange({ date, tripStart, tripEnd }: PayoutEntry, gross: number | null, stored: Stored<'payout'>) {
  const isMoved = tripStart !== stored.tripStart || tripEnd !== stored.tripEnd;
  const isRepriced = gross !== null && gross !== stored.gross - stored.fees;
  return isMoved || isRepriced
    ? { ...(isMoved && { date, tripStart, tripEnd }), ...(isRepriced && { gross, fees: 0 }) }
    : null;
}

/** Whether a stored price is still the file's amount at some rate, and not one that the user typed. */
const followsRate = ({ amount, foreign }: Price, entry: PricedEntry) =>
  foreign
    ? foreign.rate !== null && foreign.currency === entry.currency && foreign.amount === Math.abs(entry.amount ?? 0)
    : amount === entry.amount;

function findMarks(sorted: SortedRecords, held: Holdings) {
  const added: (LoggedReading & { line: number })[] = [];
  for (const kind of ['fill', 'job', 'reading'] as const)
    for (const { id, line, date, odometer } of sorted.records[kind])
      if (odometer !== null) added.push({ id, kind, line, date, odometer });
  const all = [...held.readings, ...added].sort(byReadingOrder);
  if (all.some(({ odometer }, index) => odometer < (all[index - 1]?.odometer ?? 0)))
    sorted.markedIds = readingsOutOfOrder(all);
  for (const { id, line } of added)
    if (sorted.markedIds.has(id)) sorted.notices.push({ line, reason: 'marked', detail: '' });
  sorted.firstReading = all.find(({ id }) => !sorted.markedIds.has(id)) ?? null;
}

const byDate = (a: { date: Day; odometer: number | null }, b: typeof a) =>
  compareText(a.date, b.date) || (a.odometer ?? 0) - (b.odometer ?? 0);

/** Sorts one vehicle's entries into new records, changes to stored ones, and notices. */
export async function sortRecords(
  all: Entry[],
  held: Holdings,
  settings: PlanSettings,
  reportProgress: ReportProgress,
) {
  const sorted: SortedRecords = {
    records: noRecords(),
    changes: [],
    notices: [],
    purchase: null,
    missingRates: new Set(),
    markedIds: new Set(),
    firstReading: null,
  };
  const { records, changes, notices } = sorted;
  const note = (line: number, reason: RowNotice['reason']) => notices.push({ line, reason, detail: '' });
  const rows = await identifyRows(all, settings.vehicleId, notices, () => reportProgress(0));
  const findStored = storedRecordFinder(held, rows, settings.mayBeSwapped);
  const foreignOf = (entry: Entry) => ('amount' in entry ? currencyToConvert(entry, settings.currency) : null);
  const newCurrencies = new Set<string | null>();
  const matched: (IdentifiedRow & { match?: Match })[] = [];
  await forEachWithProgress(
    [...rows.values()],
    () => reportProgress(0),
    ({ entry, id }) => {
      const match = entry.kind === 'purchase' ? (held.hasPurchase ? { id } : undefined) : findStored(id, entry);
      if (!match) newCurrencies.add(foreignOf(entry));
      matched.push({ entry, id, match });
    },
  );

  /** A rate that is given for new rows says nothing about the older ones. */
  function changeOf(entry: Entry, price: Price, { payout, price: stored }: Match) {
    if (entry.kind === 'payout') return payout && payoutChange(entry, price.amount, payout);
    if (!stored || !price.amount || !('amount' in entry) || entry.kind === 'purchase') return null;
    const currency = foreignOf(entry);
    const takesPrice =
      stored.amount === null || (currency && !newCurrencies.has(currency) && followsRate(stored, entry));
    return takesPrice && !dequal(price, stored)
      ? { [AMOUNT_FIELDS[entry.kind]]: price.amount, foreign: price.foreign }
      : null;
  }

  /** A purchase keeps no rate, so its price is tried against those of the entries that came with it. */
  function repricesPurchase(entry: Entry, { amount }: Price) {
    if (entry.kind !== 'purchase') return false;
    const currency = foreignOf(entry);
    if (!currency || newCurrencies.has(currency) || !amount || amount === held.purchasePrice) return false;
    const formerRates = new Set<Rate>(matched.map(({ match }) => match?.price?.foreign?.rate ?? 'same'));
    return [...formerRates].some(
      (rate) => importedPrice(entry, { ...settings, rates: { [currency]: rate } }).amount === held.purchasePrice,
    );
  }

  const trips: TripRow[] = [];
  const hasTrips = all.some((entry) => entry.kind === 'fill' && entry.trip);
  await forEachWithProgress(matched, reportProgress, ({ entry, id, match }) => {
    const { line } = entry;
    const price = 'amount' in entry ? importedPrice(entry, settings) : NO_PRICE;
    const currency = price.amount === null && foreignOf(entry);
    if (currency && (!match || match.price?.amount === null)) sorted.missingRates.add(currency);
    if (match && !repricesPurchase(entry, price)) {
      const fields = changeOf(entry, price, match);
      if (fields && entry.kind !== 'purchase') changes.push({ kind: entry.kind, id: match.id, fields });
      note(line, fields ? 'updated' : 'alreadyStored');
    } else if (entry.kind === 'payout' && !entry.amount) {
      note(line, 'noEarnings');
    } else if (entry.kind === 'purchase') {
      sorted.purchase = {
        line,
        isRepriced: !!match,
        purchaseDate: entry.date,
        purchasePrice: price.amount,
        purchaseOdometer: entry.odometer,
      };
    } else {
      const record = plannedRecord(entry, id, price, settings);
      (records[entry.kind] as Planned<ImportedKind>[]).push(record);
      if (hasTrips && entry.kind === 'fill')
        trips.push({ date: entry.date, line, fill: record as Planned<'fill'>, trip: entry.trip });
    }
  });

  if (trips.some(({ trip }) => trip)) {
    const { counted, afterGap } = countTrips(trips, held);
    for (const { line } of counted) note(line, 'fromTrip');
    for (const id of afterGap) changes.push({ kind: 'fill', id, fields: { missedBefore: true } });
  }
  for (const fill of records.fill) if (fill.odometer === null && needsOdometer(fill)) fill.fullTank = false;
  for (const kind of ['fill', 'job', 'reading'] as const) records[kind].sort(byDate);
  await reportProgress(1);
  findMarks(sorted, held);
  await reportProgress(1);
  return sorted;
}
