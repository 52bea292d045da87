import type { JobRecord } from '@/domain/records/kinds';
import { type Interval, type Leads, newReminder } from '@/domain/reminders/reminderSchedule';

import type { Transaction } from '../transaction';
import { changeAttachments, type FileChanges, removeAttachmentsOf } from './attachments';
import { checkReading, type ReadingOptions } from './checkReading';
import { completeReminder, followCorrectedWork, whereWorkWasDone } from './reminders';

type JobOptions = ReadingOptions & {
  files?: FileChanges;
  completes?: string | null;
  next?: (Interval & Leads) | null;
};

export async function saveJob(
  tx: Transaction,
  job: JobRecord,
  { files, completes, next, ...options }: JobOptions = {},
) {
  await checkReading(tx, 'job', job, options);
  await followCorrectedWork(tx, 'job', job);
  await tx.put('job', [job]);
  if (files) await changeAttachments(tx, job, files);
  if (completes) await completeReminder(tx, completes, job);
  if (next) {
    const basics = { ...next, id: tx.newId(), vehicleId: job.vehicleId, type: job.type };
    await tx.put('reminder', [newReminder(basics, await whereWorkWasDone(tx, job))]);
  }
}

export const deleteJob = async (tx: Transaction, id: string) => [
  await tx.remove('job', [id]),
  await removeAttachmentsOf(tx, id),
];
