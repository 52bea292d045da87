import { useWatch } from 'react-hook-form';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { FormPage } from '@/components/form/FormPage';
import { useEntryForm } from '@/components/form/useEntryForm';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { copyReminders } from '@/db/commands/copyReminders';
import { openReminders } from '@/db/reads/reminders';
import { hasInterval } from '@/domain/reminders/reminderSchedule';
import { EntryLoader, type EntryProps, VehicleField } from '@/features/entries/deferred';
import { joinDetails } from '@/i18n/format';
import { writeLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { intervalText, reminderTitle } from '../reminderText';

type CopyValues = { vehicleId: string; /** Reminders and vehicles that are switched off. */ leftOut: string[] };

function CopyRemindersForm({ vehicle }: EntryProps<'reminder'>) {
  const format = useFormat();
  const { t, today } = format;
  const open = useLog(openReminders, { today }) ?? [];
  const vehicles = useVehicles() ?? [];
  const offeredFrom = (vehicleId: string) => ({
    originals: open.filter((each) => each.vehicleId === vehicleId && hasInterval(each)),
    others: vehicles.filter(({ id, archived }) => id !== vehicleId && !archived),
  });

  const form = useEntryForm({
    defaults: { vehicleId: vehicle.id, leftOut: [] } as CopyValues,
    guardsLeaving: false,
    read: ({ values }) => values,
    save({ vehicleId, leftOut }) {
      const { originals, others } = offeredFrom(vehicleId);
      const chosen = (list: { id: string }[]) => list.flatMap(({ id }) => (leftOut.includes(id) ? [] : id));
      return writeLog((tx) => copyReminders(tx, chosen(originals), chosen(others)));
    },
    onSaved: ({ count, undo }) =>
      count > 0 ? leaveWithMessage(t('reminderCopy.added', { count }), undo) : leaveWithMessage(t('reminderCopy.none')),
  });
  const [vehicleId, leftOut] = useWatch({ control: form.control, name: ['vehicleId', 'leftOut'] });
  const { originals, others } = offeredFrom(vehicleId);
  const toggle = (id: string, label: string, hint?: string) => (
    <ToggleRow
      key={id}
      label={label}
      hint={hint}
      value={!leftOut.includes(id)}
      onChange={(isOn) => form.set('leftOut', isOn ? leftOut.filter((other) => other !== id) : [...leftOut, id])}
    />
  );

  return (
    <FormPage form={form} title={t('reminderCopy.title')} submitLabel={t('reminderCopy.title')}>
      <VehicleField control={form.control} />
      {originals.length === 0 && <Footnote className="pt-3">{t('reminder.emptyTitle')}</Footnote>}
      {originals.map((each) =>
        toggle(each.id, reminderTitle(format, each), intervalText(format, each, each.vehicle.distanceUnit)),
      )}
      <SectionHeading title={t('reminderCopy.to')} />
      {others.map(({ id, name, plate }) => toggle(id, joinDetails(name, plate)))}
      <Footnote className="py-3">{t('reminderCopy.note')}</Footnote>
    </FormPage>
  );
}

export function CopyRemindersScreen() {
  return <EntryLoader kind="reminder" Form={CopyRemindersForm} />;
}
