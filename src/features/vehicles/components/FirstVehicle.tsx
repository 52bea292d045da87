import { router } from 'expo-router';

import { tryWrite } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/display/EmptyState';
import { addSampleVehicle } from '@/db/commands/addSampleVehicle';
import { noVehicleText } from '@/features/entries';
import { defaultLeads } from '@/features/reminders';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat, useSettings } from '@/store/selectors';

import { addVehicle } from '../addVehicle';

export function FirstVehicle() {
  const { t, currency } = useFormat();
  const { distanceUnit } = useSettings();
  const hasArchived = !!useVehicles()?.length;
  const addSample = () =>
    tryWrite((tx) =>
      addSampleVehicle(tx, {
        name: t('vehicle.sampleName'),
        tireSetName: t('vehicle.sampleTires'),
        currency,
        distanceUnit,
        leads: defaultLeads(distanceUnit),
      }),
    );

  return (
    <EmptyState icon="car-sport-outline" {...noVehicleText(useFormat(), hasArchived)}>
      <ActionButton label={t('vehicle.add')} onPress={addVehicle} />
      <ActionButton look="tint" label={t('more.import')} onPress={() => router.navigate('/import')} />
      {!hasArchived && <ActionButton look="plain" label={t('vehicle.trySample')} onPress={addSample} />}
    </EmptyState>
  );
}
