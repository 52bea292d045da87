import { router } from 'expo-router';

import { EntryRow } from '@/components/lists/EntryRow';
import type { DoneReminder } from '@/db/reads/reminders';
import { editEntry, TOPIC_ICONS } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useVehicle } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { reminderTitle } from '../reminderText';

function openWork({ doneBy, jobId, renewalId }: DoneReminder) {
  if (renewalId) router.push({ pathname: '/papers/form', params: { id: renewalId } });
  else editEntry({ kind: jobId ? 'job' : 'expense', id: doneBy ?? '' });
}

/** Opens the job, expense or paper that completed it. */
export function DoneRow({ done }: { done: DoneReminder }) {
  const format = useFormat();
  const vehicle = useVehicle(done.vehicleId);
  const { amount, odometer } = done;
  return (
    <EntryRow
      lined
      icon={TOPIC_ICONS[done.type]}
      title={reminderTitle(format, done)}
      detail={joinDetails(
        done.doneOn && format.day(done.doneOn),
        vehicle && odometer !== null && format.distance(odometer, vehicle.distanceUnit),
        vehicle?.name,
        vehicle?.plate,
      )}
      figure={amount ? format.money(amount) : undefined}
      onPress={() => openWork(done)}
    />
  );
}
