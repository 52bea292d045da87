import { derivedId } from '@/domain/records/ids';
import type { RecordOf } from '@/domain/records/schemas';
import { isOneOf, REMINDER_TYPES } from '@/domain/records/vocabulary';
import { type Leads, newReminder, NO_INTERVAL } from '@/domain/reminders/reminderSchedule';

import { reminderOfPaper } from '../reads/papers';
import { rowById } from '../rows';
import type { Transaction } from '../transaction';
import type { FileChanges } from './attachments';
import { putEntry } from './putEntry';
import { followRenewals } from './reminders';

type PaperOptions = {
  files?: FileChanges;
  /** For the reminder of its expiry. */
  reminder: Leads;
};

async function followExpiry(tx: Transaction, paper: RecordOf<'paper'>, wanted: Leads) {
  const { id: paperId, vehicleId, expiresOn: dueDate } = paper;
  const [before, existing] = [await rowById(tx.db, 'paper', paperId), await reminderOfPaper(tx.db, paperId)];
  if (!dueDate) return tx.remove('reminder', existing ? [existing.id] : []);

  const isRenamed = before?.type !== paper.type || before.title !== paper.title;
  // A reminder that the user has deleted comes back only with a new date.
  if (before?.expiresOn === dueDate && !(existing && isRenamed)) return;
  // An untitled paper lends its type as the title, which is then shown in the user's language.
  const named = {
    title: paper.title || paper.type,
    type: isOneOf(REMINDER_TYPES, paper.type) ? paper.type : ('other' as const),
  };
  const basics = { ...wanted, ...named, ...NO_INTERVAL, id: derivedId(paperId, 'expiry'), vehicleId };
  const reminder = existing ?? newReminder(basics, { date: null, odometer: null });
  await tx.put('reminder', [{ ...reminder, ...(isRenamed && named), dueDate, paperId }]);
}

/** A paper that renews another completes the reminder of that one, which is kept. */
export async function savePaper(tx: Transaction, paper: RecordOf<'paper'>, { files, reminder }: PaperOptions) {
  await followExpiry(tx, paper, reminder);
  await putEntry(tx, 'paper', paper, files);
  await followRenewals(tx, paper.id);
}
