import { router } from 'expo-router';

import { deleteWithUndo, tryAction } from '@/components/actions/tryAction';
import { type MenuAction, showMenu } from '@/components/overlay/askChoice';
import { deleteEntry } from '@/db/commands/recentlyDeleted';
import { entryWithReading } from '@/db/reads/readings';
import { existingRow } from '@/db/rows';
import type { Fuel } from '@/domain/records/vocabulary';
import type { Reading } from '@/domain/vehicles/odometer';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

const FORMS = {
  fill: '/fuel',
  job: '/maintenance',
  expense: '/expense',
  reading: '/odometer',
  series: '/series',
  reminder: '/reminder/form',
} as const;

export type EntryRef = { kind: keyof typeof FORMS; id: string };

export const newEntryHref = (
  kind: EntryRef['kind'],
  params: { vehicleId?: string; completes?: string; fuel?: Fuel } = {},
) => ({ pathname: FORMS[kind], params });

// `navigate`, so that a double tap opens one form.
export const addEntry = (...form: Parameters<typeof newEntryHref>) => router.navigate(newEntryHref(...form));

export const editEntry = ({ kind, id }: EntryRef) => router.push({ pathname: FORMS[kind], params: { id } });

const deleteSaved = ({ kind, id }: EntryRef) => deleteWithUndo((tx) => deleteEntry(tx, kind, id));

export function entryMenu(title: string, entry: EntryRef, more: (MenuAction | false)[] = []) {
  const { t } = currentFormat();
  return showMenu(title, [
    { icon: 'create-outline', label: t('common.edit'), run: () => editEntry(entry) },
    ...more,
    { icon: 'trash-outline', label: t('common.delete'), destructive: true, run: () => deleteSaved(entry) },
  ]);
}

/** Opens whatever holds this reading. */
export const editReading = (vehicleId: string, reading: Reading) =>
  tryAction(async () => {
    const entry = await readLog((db) => entryWithReading(db, vehicleId, reading));
    if (!entry) return router.push({ pathname: '/vehicle/form', params: { id: vehicleId } });
    if (entry.kind !== 'report') return editEntry({ kind: entry.kind, id: entry.id });
    const { contractId } = await readLog((db) => existingRow(db, 'report', entry.id));
    router.push({ pathname: '/rentals/[id]', params: { id: contractId } });
  });
