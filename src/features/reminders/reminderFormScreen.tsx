import type { ComponentType } from 'react';

import { MissingPage } from '@/components/layout/MissingPage';
import { lastRoutineWork, type LastWork } from '@/db/reads/lastWork';
import { EntryLoader, type EntryProps, useFirstAnswer } from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';

export type ReminderFormProps = EntryProps<'reminder'> & { lastWork: LastWork };

/** The screen of a reminder form, which starts from the work that is already logged. */
export function reminderFormScreen(Form: ComponentType<ReminderFormProps>) {
  function WithLastWork(entry: EntryProps<'reminder'>) {
    const lastWork = useFirstAnswer(useLog(lastRoutineWork, entry.vehicle.id));
    return lastWork ? <Form {...entry} lastWork={lastWork} /> : <MissingPage record={undefined} />;
  }
  return function ReminderFormScreen() {
    return <EntryLoader kind="reminder" Form={WithLastWork} />;
  };
}
