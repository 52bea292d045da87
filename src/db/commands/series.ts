import { dequal } from 'dequal';

import {
  datedPrices,
  isSetByHand,
  occurrenceId,
  occurrenceOf,
  occurrencesOf,
  periodDate,
  periodInMonthOf,
  pricesOnSchedule,
} from '@/domain/costs/recurring';
import { type Day, type Month, monthOf, monthsFrom, plusDays } from '@/domain/measures/calendar';
import type { ExpenseRecord, SeriesRecord } from '@/domain/records/schemas';

import type { Db } from '../connection';
import { attachmentsOf } from '../reads/attachments';
import { deletedOccurrences } from '../reads/deletedEntries';
import { occurrenceRows, seriesOf } from '../reads/series';
import { existingRow, rowsById, versionsById } from '../rows';
import type { Transaction } from '../transaction';
import { deleteEntry, putBackEntry } from './recentlyDeleted';
import { completeRemindersAgain, reopenRemindersDoneBy } from './reminders';

/** The periods of a series that were edited or, as null, deleted. */
type Exceptions = Map<number, ExpenseRecord | null>;

// A clock that ran ahead may have left some beyond today.
const MONTHS_AHEAD = 24;

async function exceptionsOf(tx: Transaction, owner: SeriesRecord): Promise<Exceptions> {
  const periods = Math.max(0, monthsFrom(owner.startDate, tx.today)) + MONTHS_AHEAD;
  const ids = Array.from({ length: periods }, (_, period) => occurrenceId(owner.id, period));
  const rows = await occurrenceRows(tx.db, owner.id);
  const stamps = await versionsById(tx.db, [...ids, ...rows.map(({ id }) => id)]);
  const exceptions: Exceptions = new Map();
  ids.forEach((id, period) => stamps.get(id)?.deleted && exceptions.set(period, null));
  for (const row of rows.filter(({ id }) => stamps.has(id))) {
    const period = row.period ?? 0;
    exceptions.set(period, { ...row, generated: row.generated ?? occurrenceOf(owner, period).generated });
  }
  return exceptions;
}

/** Edits, deletes, files and completed reminders stay with their months, whose periods and ids change. */
async function reschedule(tx: Transaction, before: SeriesRecord, entered: SeriesRecord, exceptions: Exceptions) {
  const periodOn = (day: Day) => [periodInMonthOf(entered, day)].find((moved) => Number.isInteger(moved) && moved >= 0);
  const movedPeriod = (period: number) => periodOn(periodDate(before, period));

  const prices = datedPrices({ ...before, prices: entered.prices });
  const deletedEarlier = before.rescheduled?.deletedOn ?? [];
  const deletedOn = [
    ...deletedEarlier,
    ...[...exceptions].flatMap(([period, expense]) => (expense ? [] : periodDate(before, period))),
  ].filter((day) => periodOn(day) === undefined);
  const after = { ...entered, prices: pricesOnSchedule(prices, entered), rescheduled: { prices, deletedOn } };

  // Deleted months that can still be put back move too.
  const binned = await deletedOccurrences(tx.db, before.id);
  for (const expense of binned) {
    await putBackEntry(tx, expense.id);
    exceptions.set(expense.period ?? 0, expense);
  }

  const written: Exceptions = new Map([...exceptions.keys()].map((period) => [period, occurrenceOf(after, period)]));
  for (const period of deletedEarlier.map(periodOn)) if (period !== undefined) written.set(period, null);
  const oneOffs: ExpenseRecord[] = [];
  const newIds = new Map<string, string>();
  const files = [];
  for (const [period, expense] of exceptions) {
    const moved = movedPeriod(period);
    const owned = expense ? await attachmentsOf(tx.db, expense.id) : [];
    files.push(...owned);
    // The expense that the series was made from keeps its own id.
    const ownId = expense && expense.id !== occurrenceId(before.id, period) ? expense.id : null;
    const place = {
      vehicleId: after.vehicleId,
      id: ownId ?? (moved === undefined ? tx.newId() : occurrenceId(after.id, moved)),
    };
    if (moved !== undefined) written.set(moved, expense && { ...expense, ...place, period: moved });
    else if (expense && (isSetByHand(expense) || owned.length > 0))
      oneOffs.push({ ...expense, ...place, seriesId: null, period: null, generated: null });
    if (expense) newIds.set(expense.id, place.id);
  }

  const rows = await occurrenceRows(tx.db, before.id);
  const completions = await reopenRemindersDoneBy(
    tx,
    rows.map(({ id }) => id),
  );
  await tx.remove('expense', [...newIds.keys()]);
  await tx.put('series', [after]);
  await tx.put(
    'expense',
    [...written.values(), ...oneOffs].filter((expense) => expense !== null),
  );
  await tx.putTombstones(
    'expense',
    [...written].flatMap(([period, expense]) =>
      expense?.id === occurrenceId(after.id, period) ? [] : occurrenceOf(after, period),
    ),
  );
  await tx.put(
    'attachment',
    files.map((file) => ({ ...file, vehicleId: after.vehicleId, ownerId: newIds.get(file.ownerId) ?? file.ownerId })),
  );
  // What was set by hand in a month that the series no longer has can still be put back.
  for (const { id } of oneOffs) await deleteEntry(tx, 'expense', id);
  for (const { id } of binned) await deleteEntry(tx, 'expense', newIds.get(id) ?? id);

  if (after.vehicleId !== before.vehicleId) return;
  await tx.settle();
  await completeRemindersAgain(
    tx,
    completions.flatMap((completion) => {
      const moved = movedPeriod(rows.find(({ id }) => id === completion.workId)?.period ?? 0);
      return moved === undefined ? [] : { ...completion, workId: occurrenceId(after.id, moved) };
    }),
  );
}

export async function saveSeries(tx: Transaction, entered: SeriesRecord) {
  const before = await existingRow(tx.db, 'series', entered.id);
  const after = { ...entered, interrupted: entered.endDate === before.endDate ? entered.interrupted : null };
  const exceptions = await exceptionsOf(tx, before);
  if (
    monthOf(after.startDate) !== monthOf(before.startDate) ||
    after.repeat !== before.repeat ||
    after.vehicleId !== before.vehicleId
  )
    return reschedule(tx, before, after, exceptions);

  // An occurrence that doesn't say what it was given can't tell what to follow.
  const unsure = (await occurrenceRows(tx.db, before.id)).filter(({ generated }) => !generated);
  await tx.put(
    'expense',
    unsure.flatMap(({ period }) => exceptions.get(period ?? 0) ?? []),
  );
  await tx.put('series', [after]);
}

/** Deletes this occurrence and the later ones, and makes no more. */
export async function stopSeriesAt(tx: Transaction, seriesId: string, period: number) {
  const current = await existingRow(tx.db, 'series', seriesId);
  if (period === 0) await deleteEntry(tx, 'series', seriesId);
  else await saveSeries(tx, { ...current, endDate: plusDays(periodDate(current, period), -1) });
}

/** Those of the vehicle's series that run past that day, as they are when it ends them. */
export const seriesEndedOn = async (db: Db, vehicleId: string, lastDay: Day) =>
  (await seriesOf(db, vehicleId))
    .filter(({ endDate }) => !endDate || endDate > lastDay)
    .map((each) => ({ ...each, endDate: lastDay, interrupted: each.interrupted ?? { endDate: each.endDate } }));

/** For a vehicle that is about to be archived. */
export async function interruptSeries(tx: Transaction, vehicleId: string, lastDay: Day) {
  await tx.put('series', await seriesEndedOn(tx.db, vehicleId, lastDay));
}

/** The periods in between are left out, unless the archiving itself was the mistake. */
export async function resumeSeries(tx: Transaction, ids: string[], { withGap }: { withGap: boolean }) {
  for (const ended of await rowsById(tx.db, 'series', ids)) {
    const resumed = { ...ended, endDate: ended.interrupted?.endDate ?? null, interrupted: null };
    const gap = occurrencesOf(resumed, plusDays(tx.today, -1)).expenses.filter(
      ({ date }) => date > (ended.endDate ?? tx.today),
    );
    await tx.put('series', [resumed]);
    if (withGap) await tx.putTombstones('expense', gap);
  }
}

/** The days of the expenses that an edit adds to a series, changes and removes. `editedId` is the one that the user has open. */
export async function seriesEffects(
  tx: Transaction,
  seriesId: string,
  edit: () => Promise<unknown>,
  editedId?: string,
) {
  const counted = async () =>
    new Map(
      (await occurrenceRows(tx.db, seriesId))
        .filter(({ id, source }) => source === 'own' && id !== editedId)
        .map(({ vehicleId, date, amount, category, note, generated }) => [
          monthOf(generated?.date ?? date),
          { vehicleId, date, amount, category, note },
        ]),
    );
  const before = await counted();
  await edit();
  await tx.settle();
  const after = await counted();
  const days = (months: typeof before, matches: (month: Month) => boolean) =>
    [...months].flatMap(([month, { date }]) => (matches(month) ? date : []));
  return {
    added: days(after, (month) => !before.has(month)),
    changed: days(before, (month) => after.has(month) && !dequal(before.get(month), after.get(month))),
    removed: days(before, (month) => !after.has(month)),
  };
}
