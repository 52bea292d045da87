import { router } from 'expo-router';
import { useRef } from 'react';

import { tryWrite } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/display/EmptyState';
import { saveVehicle } from '@/db/commands/vehicles';
import { sampleLog } from '@/domain/vehicles/sampleLog';
import { defaultLeads } from '@/features/reminders';
import { useFormat, useSettings } from '@/store/selectors';

import { addVehicle } from '../vehicleActions';

export function FirstVehicle() {
  const { t, currency } = useFormat();
  const { distanceUnit } = useSettings();
  const sampling = useRef(false);

  async function addSample() {
    if (sampling.current) return;
    sampling.current = true;
    sampling.current = await tryWrite(async (tx) => {
      const sample = sampleLog({
        name: t('vehicle.sampleName'),
        distanceUnit,
        leads: defaultLeads(distanceUnit),
        today: tx.today,
        newId: tx.newId,
      });
      await saveVehicle(tx, sample.vehicle, { currency });
      await tx.put('fill', sample.fills);
      await tx.put('job', [sample.job]);
      await tx.put('series', [sample.insurance]);
      await tx.put('reminder', sample.reminders);
    });
  }

  return (
    <EmptyState icon="car-sport-outline" title={t('vehicle.emptyTitle')} text={t('vehicle.emptyText')}>
      <ActionButton label={t('vehicle.add')} onPress={addVehicle} />
      <ActionButton look="tint" label={t('more.import')} onPress={() => router.navigate('/import')} />
      <ActionButton look="plain" label={t('vehicle.trySample')} onPress={addSample} />
    </EmptyState>
  );
}
