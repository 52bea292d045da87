import { dequal } from 'dequal';

import { isTiedToVehicle } from '@/domain/maintenance/isTiedToVehicle';
import type { WorkPiece } from '@/domain/maintenance/maintenanceSchemas';
import { isSameWork, piecesOf } from '@/domain/maintenance/workPieces';
import { Refusal } from '@/domain/records/refusal';
import type { JobRecord, ReminderRecord } from '@/domain/records/schemas';
import {
  countedFrom,
  hasInterval,
  type Interval,
  intervalOf,
  type Leads,
  newReminder,
} from '@/domain/reminders/reminderSchedule';
import type { ReminderPlan } from '@/domain/reminders/workOffers';

import { roundsAround, roundsDoneBy, withdrawnRounds } from '../reads/reminderRounds';
import { openReminders } from '../reads/reminders';
import { rowById } from '../rows';
import type { Transaction } from '../transaction';
import type { FileChanges } from './attachments';
import { checkReading, type ReadingOptions } from './checkReading';
import { putEntry } from './putEntry';
import { completeReminder, followCorrectedWork, reopenRound, saveReminder } from './reminders';

type JobOptions = ReadingOptions & {
  files?: FileChanges;
  /** By the key of the piece. One that is left out keeps the reminder that it has. */
  plans?: Record<number, ReminderPlan>;
};

/** Changes the open round of the reminder that this round belongs to. */
async function changeOpenRound(tx: Transaction, roundId: string, changes: Interval & { title?: string }) {
  const open = (await roundsAround(tx.db, roundId)).at(-1);
  if (!open || open.doneOn || dequal(open, { ...open, ...changes })) return;
  const done = { date: open.lastDoneDate, odometer: open.lastDoneOdometer };
  const isSame = dequal(intervalOf(open), intervalOf(changes));
  await saveReminder(tx, { ...open, ...changes, ...(!isSame && countedFrom(done, changes)) });
}

/** Where a reminder of this work is open already, it carries on with the new interval, so that there is only one. */
async function startReminder(tx: Transaction, job: JobRecord, piece: WorkPiece, wanted: Interval & Leads) {
  const { vehicleId, date } = job;
  const { type, title, key } = piece;
  const open = (await openReminders(tx.db, { today: tx.today, vehicleId })).find(
    (each) => !each.paperId && isSameWork(each, piece),
  );
  // One that went with its deleted job is used again, so that putting that job back makes no second.
  const id =
    (open ?? (await withdrawnRounds(tx.db, vehicleId)).find((each) => isSameWork(each, piece)))?.id ?? tx.newId();
  if (!open) {
    const first = newReminder({ id, vehicleId, type, title, ...wanted }, { date: null, odometer: null });
    const withdrawn = await rowById(tx.db, 'reminder', id);
    await tx.put('reminder', [{ ...first, dueDate: date, ...withdrawn, doneOn: null, startedByWork: true }]);
  } else if (!hasInterval(open)) await tx.put('reminder', [{ ...open, ...intervalOf(wanted) }]);

  // Work from before the reminder began must not set it back.
  if (((await roundsAround(tx.db, id))[0]?.lastDoneDate ?? '') <= date) await completeReminder(tx, id, job, key);
  await changeOpenRound(tx, id, intervalOf(wanted));
}

const pieceIn = (job: JobRecord | null, key: number) =>
  job ? piecesOf(job).find((piece) => piece.key === key) : undefined;

/** Whether a round that the job has completed is still that of one of its pieces. */
function staysDone(round: ReminderRecord, job: JobRecord, before: JobRecord | null, plan: ReminderPlan | undefined) {
  const [type, typeBefore] = [job, before].map((version) => pieceIn(version, round.donePiece)?.type);
  if (!type || round.vehicleId !== job.vehicleId || (type !== round.type && type !== typeBefore)) return false;
  if (!plan) return plan === undefined;
  return 'starts' in plan ? round.startedByWork : plan.completes === round.id;
}

export async function saveJob(tx: Transaction, job: JobRecord, { files, plans = {}, ...options }: JobOptions = {}) {
  const before = await rowById(tx.db, 'job', job.id);
  const roundsDone = await roundsDoneBy(tx.db, [job.id]);
  if (before && before.vehicleId !== job.vehicleId && isTiedToVehicle(before, roundsDone))
    throw new Refusal({ code: 'invalid' });
  await checkReading(tx, 'job', job, options);
  for (const round of roundsDone)
    if (!staysDone(round, job, before, plans[round.donePiece])) await reopenRound(tx, round.id);
  await followCorrectedWork(tx, 'job', job);
  await putEntry(tx, 'job', job, files);

  for (const piece of piecesOf(job)) {
    const plan = plans[piece.key];
    if (!plan) continue;
    const linked = (await roundsDoneBy(tx.db, [job.id])).find(({ donePiece }) => donePiece === piece.key);
    const { key, type, title } = piece;
    if ('completes' in plan) {
      if ((await rowById(tx.db, 'reminder', plan.completes))?.type === type)
        await completeReminder(tx, plan.completes, job, key);
    } else if (linked)
      await changeOpenRound(tx, linked.id, {
        ...intervalOf(plan.starts),
        ...(title !== pieceIn(before, key)?.title && { title }),
      });
    else await startReminder(tx, job, piece, plan.starts);
  }
}
