import { EntryRow } from '@/components/lists/EntryRow';
import type { DoneReminder } from '@/db/reads/reminders';
import { editEntry, TOPIC_ICONS } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useVehicle } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { reminderTitle } from '../reminderText';

/** Opens the job or expense that completed it, if that still exists. */
export function DoneRow({ done }: { done: DoneReminder }) {
  const format = useFormat();
  const vehicle = useVehicle(done.vehicleId);
  const { doneBy, jobId, amount, odometer } = done;
  return (
    <EntryRow
      lined
      icon={TOPIC_ICONS[done.type]}
      title={reminderTitle(format, done)}
      detail={joinDetails(
        done.doneOn && format.day(done.doneOn),
        vehicle && odometer !== null && format.distance(odometer, vehicle.distanceUnit),
        vehicle?.name,
      )}
      figure={amount ? format.money(amount) : undefined}
      onPress={
        doneBy && (jobId || amount) ? () => editEntry({ kind: jobId ? 'job' : 'expense', id: doneBy }) : undefined
      }
    />
  );
}
