import { router } from 'expo-router';

import { deleteWithUndo } from '@/components/actions/tryAction';
import { IconButton } from '@/components/controls/IconButton';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { type MenuAction, showMenu } from '@/components/overlay/askChoice';
import { deleteJob } from '@/db/commands/jobs';
import { currentFormat, useFormat } from '@/store/selectors';

const FORMS = {
  fill: '/fuel',
  job: '/maintenance',
  expense: '/expense',
  reading: '/odometer',
  reminder: '/reminder/form',
} as const;

export type EntryRef = { kind: keyof typeof FORMS; id: string };

// `navigate`, so that a double tap opens one form.
export const addEntry = (kind: EntryRef['kind'], params: { vehicleId?: string; completes?: string } = {}) =>
  router.navigate({ pathname: FORMS[kind], params });

export const editEntry = ({ kind, id }: EntryRef) => router.push({ pathname: FORMS[kind], params: { id } });

export const deleteEntry = ({ kind, id }: EntryRef) =>
  deleteWithUndo((tx) => (kind === 'job' ? deleteJob(tx, id) : tx.remove(kind, [id])));

export function entryMenu(title: string, entry: EntryRef, more: (MenuAction | false)[] = []) {
  const { t } = currentFormat();
  return showMenu(title, [
    { icon: 'create-outline', label: t('common.edit'), run: () => editEntry(entry) },
    ...more,
    { icon: 'trash-outline', label: t('common.delete'), destructive: true, run: () => deleteEntry(entry) },
  ]);
}

/** In the header of a form that edits a saved entry. */
export function DeleteEntryButton({ entry, form }: { entry: EntryRef; form: { release: () => void } }) {
  const { t } = useFormat();
  const remove = async () => {
    if (!(await deleteEntry(entry))) return;
    form.release();
    leaveScreen();
  };
  return <IconButton icon="trash-outline" label={t('common.delete')} onPress={remove} />;
}
