import { router, useLocalSearchParams } from 'expo-router';
import { type ComponentType, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/display/EmptyState';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import type { Db } from '@/db/connection';
import { attachmentsOf } from '@/db/reads/attachments';
import { rowById } from '@/db/rows';
import type { RowOf, VehicleRow } from '@/db/schema';
import type { RecordKind } from '@/domain/records/schemas';
import { newId } from '@/lib/runtime/newId';
import { useStored } from '@/store/appStore';
import { useLog } from '@/store/queries/useLog';
import { activeAmong, useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { noVehicleText } from '../noVehicleText';

type EntryKind = { [K in RecordKind]: RowOf<K> extends { vehicleId: string } ? K : never }[RecordKind];

export type EntryProps<K extends EntryKind> = {
  /** The saved record's id, or the one that a new record will have. */
  id: string;
  saved: RowOf<K> | null;
  files: RowOf<'attachment'>[];
  vehicle: VehicleRow;
  /** The reminder that "Mark done" came from. */
  completes: RowOf<'reminder'> | null;
};

/** A form starts from the first answer, and keeps what was typed whatever changes behind it. */
export function useFirstAnswer<T>(answer: T | undefined) {
  const [first, setFirst] = useState(answer);
  if (first === undefined && answer !== undefined) setFirst(answer);
  return first === undefined ? answer : first;
}

type Params = { id?: string; vehicleId?: string; completes?: string };

const NOTHING_SAVED = { saved: null, files: [], completes: null };

const savedEntry = async (db: Db, { kind, id, completes }: Params & { kind: EntryKind }) => ({
  saved: id ? await rowById(db, kind, id) : null,
  files: id ? await attachmentsOf(db, id) : [],
  completes: completes ? await rowById(db, 'reminder', completes) : null,
});

/** Finds what the address names, and shows the form once it can be filled in. */
export function EntryLoader<K extends EntryKind>({ kind, Form }: { kind: K; Form: ComponentType<EntryProps<K>> }) {
  const format = useFormat();
  const { t } = format;
  const { id, vehicleId, completes } = useLocalSearchParams<Params>();
  const [freshId] = useState(newId);
  const activeId = useStored((state) => state.settings.activeVehicleId);
  const loaded = useLog(savedEntry, { kind, id, completes });
  const entry = useFirstAnswer(id || completes ? loaded : NOTHING_SAVED);
  const vehicles = useFirstAnswer(useVehicles());
  if (!entry || !vehicles) return <MissingPage record={undefined} />;

  const ownerId = entry.saved?.vehicleId ?? entry.completes?.vehicleId ?? vehicleId;
  const vehicle = ownerId ? vehicles.find((each) => each.id === ownerId) : activeAmong(vehicles, activeId);
  if ((id && !entry.saved) || (completes && !entry.completes) || vehicle === undefined)
    return <MissingPage record={null} />;
  if (vehicle?.archived === false) return <Form {...(entry as EntryProps<K>)} id={id ?? freshId} vehicle={vehicle} />;

  return (
    <Page title={vehicle?.name ?? t('app.name')}>
      {vehicle ? (
        <EmptyState icon="archive-outline" title={t('vehicle.archived')} text={t('refusal.archived')} />
      ) : (
        <EmptyState icon="car-sport-outline" {...noVehicleText(format, vehicles.length > 0)}>
          <ActionButton label={t('vehicle.add')} onPress={() => router.replace('/vehicle/form')} />
        </EmptyState>
      )}
    </Page>
  );
}
