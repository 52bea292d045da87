import type { JobRecord, ReminderRecord } from '@/domain/records';

import type { Transaction } from '../transaction';
import { changeAttachments, type FileChanges, removeAttachmentsOf } from './attachments';
import { checkReading, type ReadingOptions } from './checkReading';
import { completeReminder, followCorrectedWork } from './reminders';

type JobOptions = ReadingOptions & {
  files?: FileChanges;
  completes?: string | null;
  nextReminder?: ReminderRecord | null;
};

export async function saveJob(
  tx: Transaction,
  job: JobRecord,
  { files, completes, nextReminder, ...options }: JobOptions = {},
) {
  await checkReading(tx, 'job', job, options);
  await followCorrectedWork(tx, 'job', job);
  await tx.put('job', [job]);
  if (files) await changeAttachments(tx, job, files);
  if (completes) await completeReminder(tx, completes, job);
  if (nextReminder) await tx.put('reminder', [nextReminder]);
}

export const deleteJob = async (tx: Transaction, id: string) => [
  await tx.remove('job', [id]),
  await removeAttachmentsOf(tx, id),
];
