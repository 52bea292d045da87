import { dequal } from 'dequal';

import type { Day } from '@/domain/measures/calendar';
import type { ReminderRecord } from '@/domain/records/schemas';
import { type DoneMark, recountRounds } from '@/domain/reminders/reminderRounds';
import {
  type Completion,
  newReminder,
  NOT_DONE,
  successorOf,
  watchingEveryInterval,
  type WorkDone,
} from '@/domain/reminders/reminderSchedule';
import { eq } from '@/libraries/drizzle';

import { reminderOfPaper } from '../reads/papers';
import { roundsAround, roundsDoneBy } from '../reads/reminderRounds';
import { type DatedWork, odometerOfWork } from '../reads/workDone';
import { existingRow, rowById, versionsById } from '../rows';
import { deletedEntries, papers } from '../schema';
import type { Transaction } from '../transaction';
import { saveReading } from './fills';
import type { Undo } from './undo';

/** Sets or takes away the work of one round, and lets the other rounds follow. */
async function markRound(tx: Transaction, id: string, mark: DoneMark) {
  const stored = await roundsAround(tx.db, id);
  // An open round that waits in Recently deleted follows too, so that it is right if it is put back.
  const isWaiting = eq(deletedEntries.id, stored.at(-1)?.successorId ?? '');
  const [deleted] = await tx.db.select().from(deletedEntries).where(isWaiting);
  const waiting = deleted?.records.flatMap((each) => (each.kind === 'reminder' ? each.record : [])) ?? [];

  const rounds = recountRounds([...stored, ...waiting], id, mark);
  const records = rounds.splice(stored.length).map((record) => ({ kind: 'reminder' as const, record }));
  if (deleted) await tx.db.update(deletedEntries).set({ records }).where(isWaiting);
  await tx.put(
    'reminder',
    rounds.filter((round, index) => !dequal(round, stored[index])),
  );

  const last = rounds.at(-1);
  const successor = last?.doneOn && last.doneBy && successorOf(last, { date: last.doneOn, odometer: last.doneAt });
  if (successor) await tx.generate('reminder', successor);
}

const markDoneBy = async (tx: Transaction, id: string, work: DatedWork, donePiece: number) =>
  markRound(tx, id, { doneOn: work.date, doneBy: work.id, donePiece, doneAt: await odometerOfWork(tx.db, work) });

/** A round is completed once, and one job or bill completes one round. */
export async function completeReminder(tx: Transaction, id: string, work: DatedWork, pieceKey = 0) {
  const rounds = await roundsAround(tx.db, id);
  // It may have been deleted on another device while the form was open: the work is still worth saving.
  const isOpen = rounds.some((round) => round.id === id && !round.doneOn && round.vehicleId === work.vehicleId);
  if (isOpen && !rounds.some(({ doneBy }) => doneBy === work.id)) await markDoneBy(tx, id, work, pieceKey);
}

export const reopenRound = (tx: Transaction, id: string) => markRound(tx, id, NOT_DONE);

/** For a bill that was logged before Mark done. */
export async function completeWithBill(tx: Transaction, id: string, bill: DatedWork): Promise<Undo> {
  await completeReminder(tx, id, bill);
  return (later) => reopenRemindersDoneBy(later, [bill.id]);
}

/** Correcting the date or odometer of the work moves the reminder that counts from it. Call before saving the work. */
export async function followCorrectedWork(tx: Transaction, kind: 'job' | 'expense', work: DatedWork) {
  const before: DatedWork | null = await rowById(tx.db, kind, work.id);
  if (!before || (before.date === work.date && before.odometer === work.odometer)) return;
  for (const { id, donePiece } of await roundsDoneBy(tx.db, [work.id])) await markDoneBy(tx, id, work, donePiece);
}

export async function snoozeReminder(tx: Transaction, id: string, snoozedUntil: Day | null) {
  await tx.put('reminder', [{ ...(await existingRow(tx.db, 'reminder', id)), snoozedUntil }]);
}

/** Called when work is deleted. Answers what `completeRemindersAgain` needs if it is put back. */
export async function reopenRemindersDoneBy(tx: Transaction, workIds: string[]): Promise<Completion[]> {
  const done = await roundsDoneBy(tx.db, workIds);
  for (const { id } of done) await reopenRound(tx, id);
  return done.map(({ id, doneBy, donePiece }) => ({ reminderId: id, workId: doneBy ?? '', pieceKey: donePiece }));
}

/** A paper's reminder is done for as long as another paper renews it, in whichever order the two came and went. */
async function followRenewal(tx: Transaction, paperId: string) {
  const reminder = await reminderOfPaper(tx.db, paperId);
  if (!reminder) return;
  const [renewal] = await tx.db.select().from(papers).where(eq(papers.renewsId, paperId));
  const doneBy = reminder.doneBy ?? '';
  if ((await versionsById(tx.db, [doneBy])).get(doneBy)?.deleted) await reopenRound(tx, reminder.id);
  if (renewal) await completeReminder(tx, reminder.id, { ...renewal, date: renewal.addedOn });
}

/** Call after a paper is saved or has come back. */
export async function followRenewals(tx: Transaction, id: string) {
  const paper = await rowById(tx.db, 'paper', id);
  if (paper) await followRenewal(tx, id);
  if (paper?.renewsId) await followRenewal(tx, paper.renewsId);
}

export async function completeRemindersAgain(tx: Transaction, completions: Completion[]) {
  for (const { reminderId, workId, pieceKey } of completions) {
    const work = (await rowById(tx.db, 'job', workId)) ?? (await rowById(tx.db, 'expense', workId));
    if (work) await completeReminder(tx, reminderId, work, pieceKey);
  }
}

export async function saveReminder(tx: Transaction, entered: ReminderRecord) {
  const { currentOdometer } = await existingRow(tx.db, 'vehicle', entered.vehicleId);
  const reminder = watchingEveryInterval(entered, { date: tx.today, odometer: currentOdometer });
  await tx.put('reminder', [reminder]);

  const paper = await rowById(tx.db, 'paper', reminder.paperId ?? '');
  if (paper && reminder.dueDate && reminder.dueDate !== paper.expiresOn)
    await tx.put('paper', [{ ...paper, expiresOn: reminder.dueDate }]);
}

type StarterReminder = { basics: Omit<Parameters<typeof newReminder>[0], 'id' | 'vehicleId'>; done: WorkDone };

/** `odometer` is today's reading, for a vehicle that had none. */
export async function addStarterReminders(
  tx: Transaction,
  vehicleId: string,
  odometer: number | null,
  chosen: StarterReminder[],
) {
  const owned = () => ({ id: tx.newId(), vehicleId });
  if (odometer) await saveReading(tx, { ...owned(), date: tx.today, odometer });
  await tx.put(
    'reminder',
    chosen.map(({ basics, done }) => newReminder({ ...owned(), ...basics }, done)),
  );
}
