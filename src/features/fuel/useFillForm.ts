import { useRef } from 'react';

import { leaveWithMessage, tryAction } from '@/components/actions/tryAction';
import type { EntryForm } from '@/components/form/useEntryForm';
import { useRecordForm } from '@/components/form/useRecordForm';
import { fileChanges } from '@/db/commands/attachments';
import { saveFill } from '@/db/commands/fills';
import { fillsOn, recentFills } from '@/db/reads/fills';
import { tankOf } from '@/domain/fuel/tanks';
import { InputReader } from '@/domain/input/inputReader';
import type { FillRecord } from '@/domain/records/schemas';
import type { Fuel } from '@/domain/records/vocabulary';
import { type EntryProps, placeOdometerRefusal, useChosenVehicle } from '@/features/entries/deferred';
import { joinDetails } from '@/i18n/format';
import { readCached, useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { askAboutDouble, askAboutFuel, askAboutTypo } from './fillQuestions';
import { fillDefaults, type FillValues, habitValues, readFill } from './fillValues';

type Start = { fuel: Fuel; recent: FillRecord[] };

export function useFillForm(entry: EntryProps<'fill'>, start: Start) {
  const { id, saved, files } = entry;
  const format = useFormat();
  const vehicleOf = useChosenVehicle(entry.vehicle);
  const defaults = fillDefaults(format, entry, start.fuel, start.recent);
  const read = (input: InputReader<FillValues>) => readFill(input, format, vehicleOf(input.values.vehicleId), entry);

  const form: EntryForm<FillValues> = useRecordForm({
    kind: 'fill',
    saved,
    defaults,
    read,
    preparesWrite: true,
    async confirm(_, values) {
      const recent = await readCached(recentFills, values.vehicleId);
      const others = recent.filter((fill) => fill.id !== id);
      const changes = (...names: (keyof FillValues)[]) => names.some((name) => values[name] !== defaults[name]);
      const corrected = changes('quantity', 'total', 'unitPrice') ? await askAboutTypo(values, others) : {};
      if (!corrected) return null;
      // With all three typed, the total carried the same slip.
      const total = values.quantity && values.unitPrice && Object.keys(corrected).length > 0 ? '' : values.total;
      const fill = read(new InputReader({ ...values, total, ...corrected }, format.today));
      if (changes('vehicleId') && !(await askAboutFuel(fill, vehicleOf(fill.vehicleId)))) return null;
      return !changes('quantity', 'total', 'odometer', 'date') || (await askAboutDouble(fill)) ? fill : null;
    },
    placeRefusal: (reason, { vehicleId }) => placeOdometerRefusal(reason, vehicleOf(vehicleId).distanceUnit),
    write: (tx, fill, _, values) =>
      saveFill(tx, fill, { earlierThatDay: values.earlierThatDay, files: fileChanges(files, values.files) }),
    onSaved(stored) {
      const tank = stored && tankOf(stored);
      leaveWithMessage(joinDetails(format.t('common.saved'), tank && format.economy(tank, stored.fuel)));
    },
  });

  // Read while the user types, for the question about a double.
  useLog(fillsOn, { vehicleId: defaults.vehicleId, date: defaults.date });

  const offered = useRef(habitValues(format, start.fuel, start.recent));
  /** A new fill-up takes on the habits of the vehicle and fuel that were picked, where the user has changed nothing. */
  const followHabits = () =>
    tryAction(async () => {
      if (saved) return;
      const { vehicleId, fuel } = form.getValues();
      const habits = habitValues(format, fuel, await readCached(recentFills, vehicleId));
      if (!form.getValues('isUnitPriceTyped'))
        form.set('unitPrice', form.getValues('total') || form.getValues('currency') ? '' : habits.unitPrice);
      for (const name of ['fullTank', 'station'] as const)
        if (form.getValues(name) === offered.current[name]) form.set(name, habits[name]);
      offered.current = habits;
    });

  return { form, read, vehicleOf, followHabits };
}
