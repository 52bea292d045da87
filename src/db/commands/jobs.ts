import type { JobRecord } from '@/domain/records/schemas';
import { type Interval, type Leads, newReminder } from '@/domain/reminders/reminderSchedule';

import type { Transaction } from '../transaction';
import type { FileChanges } from './attachments';
import { checkReading, type ReadingOptions } from './checkReading';
import { putEntry } from './putEntry';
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
  await putEntry(tx, 'job', job, files);
  if (completes) await completeReminder(tx, completes, job);
  if (next) {
    const basics = { ...next, id: tx.newId(), vehicleId: job.vehicleId, type: job.type };
    await tx.put('reminder', [newReminder(basics, await whereWorkWasDone(tx, job))]);
  }
}
