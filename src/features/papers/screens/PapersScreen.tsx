import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { FloatingPill } from '@/components/controls/FloatingPill';
import { PillChip } from '@/components/controls/PillChip';
import { EmptyState } from '@/components/display/EmptyState';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { GroupHeading } from '@/components/lists/GroupHeading';
import { PagedList } from '@/components/lists/PagedList';
import { askChoice } from '@/components/overlay/askChoice';
import { papersOf } from '@/db/reads/papers';
import { useLog } from '@/store/queries/useLog';
import { useActiveVehicle, useVehicle, useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { PaperRow } from '../components/PaperRow';
import { VehicleFacts } from '../components/VehicleFacts';

/** Without a vehicle in the address it shows the active one's, and offers the others. */
export function PapersScreen() {
  const { t } = useFormat();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const [chosenId, setChosenId] = useState(vehicleId);
  const active = useActiveVehicle();
  const vehicle = useVehicle(chosenId ?? active?.id);
  const inUse = useVehicles()?.filter(({ archived }) => !archived) ?? [];
  const papers = useLog(papersOf, vehicle?.id ?? '');
  if (!vehicle) return <MissingPage record={vehicle} />;

  const pickVehicle = async () => {
    const options = inUse.map(({ id, name, plate }) => ({ value: id, label: name, detail: plate }));
    setChosenId((await askChoice(t('field.vehicle'), options, { value: vehicle.id }))?.value ?? vehicle.id);
  };
  const switcher = !vehicleId && inUse.length > 1 && (
    <PillChip
      opensList
      className="mr-3"
      label={vehicle.name}
      accessibleName={`${t('field.vehicle')}, ${vehicle.name}`}
      onPress={pickVehicle}
    />
  );

  return (
    <Page title={t('papers.title')} actions={switcher}>
      <PagedList
        items={papers}
        header={<VehicleFacts vehicle={vehicle} />}
        heading={({ isRenewed }, previous) =>
          isRenewed && !previous?.isRenewed && <GroupHeading title={t('papers.earlier')} />
        }
        row={(paper) => <PaperRow paper={paper} readOnly={vehicle.archived} />}
        empty={<EmptyState icon="document-text-outline" title={t('papers.emptyTitle')} text={t('papers.emptyText')} />}
      />
      {!vehicle.archived && (
        <FloatingPill
          label={t('papers.add')}
          onPress={() => router.navigate({ pathname: '/papers/form', params: { vehicleId: vehicle.id } })}
        />
      )}
    </Page>
  );
}
