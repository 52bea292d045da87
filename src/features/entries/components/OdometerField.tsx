import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ChipWrap } from '@/components/controls/ChipWrap';
import { PillChip } from '@/components/controls/PillChip';
import { AppText } from '@/components/display/AppText';
import { NumberField } from '@/components/form/NumberField';
import type { EntryForm } from '@/components/form/useEntryForm';
import { readingsAround } from '@/db/reads/readings';
import type { VehicleRow } from '@/db/schema';
import { InputReader } from '@/domain/input/inputReader';
import type { Day } from '@/domain/measures/calendar';
import { fromMetres } from '@/domain/measures/units';
import type { RefusalReason } from '@/domain/records/refusal';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { odometerFault, previousReading, unlikelyJump } from '@/domain/vehicles/odometer';
import type { Format } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { currentFormat, useFormat } from '@/store/selectors';

import { editReading } from '../entryActions';

export type ReadingValues = { vehicleId: string; date: string; odometer: string; earlierThatDay: boolean };

export const readingDefaults = (
  format: Format,
  vehicle: VehicleRow,
  saved: { date?: Day; odometer: number | null } | null,
): ReadingValues => ({
  vehicleId: vehicle.id,
  date: saved?.date ?? format.today,
  odometer: typeof saved?.odometer === 'number' ? format.typed(fromMetres(saved.odometer, vehicle.distanceUnit)) : '',
  earlierThatDay: false,
});

export function readReading<Values extends ReadingValues>(
  reader: InputReader<Values>,
  unit: DistanceUnit,
  required = true,
) {
  const input = reader as unknown as InputReader<ReadingValues>;
  return {
    vehicleId: input.values.vehicleId,
    date: input.day('date', { required: true }) ?? '',
    odometer: input.metres('odometer', unit, { required, min: 0 }),
  };
}

const [OFFERS_EARLIER, CONFLICT] = ['offersEarlier', 'conflict'];

export function placeOdometerRefusal(reason: RefusalReason, unit: DistanceUnit) {
  if (!('reading' in reason)) return null;
  const { t, distance, nearDay } = currentFormat();
  const reading = t('odometer.readingOn', {
    reading: distance(reason.reading.odometer, unit),
    date: nearDay(reason.reading.date),
  });
  return {
    name: 'odometer' as const,
    message: `${t(`refusal.${reason.code}`)} (${reading})`,
    type: reason.sameDay ? OFFERS_EARLIER : CONFLICT,
  };
}

type Props<Values extends ReadingValues> = {
  form: EntryForm<Values>;
  entryId: string;
  unit: DistanceUnit;
  autoFocus?: boolean;
  optional?: boolean;
  onDone?: () => void;
};

export function OdometerField<Values extends ReadingValues>({ form: anyForm, entryId, unit, ...input }: Props<Values>) {
  const { t, distance, today } = useFormat();
  const { control, set, submit, clearErrors } = anyForm as unknown as EntryForm<ReadingValues>;
  const [vehicleId, date] = useWatch({ control, name: ['vehicleId', 'date'] });
  const { field, fieldState } = useController({ control, name: 'odometer' });
  const around = useLog(readingsAround, { vehicleId, from: date, to: date, without: entryId });

  const previous = around && previousReading(date, around);
  const odometer = new InputReader({ typed: field.value }, today).metres('typed', unit, { min: 0 });
  const entry = odometer === null ? null : { date, odometer };
  const jump = around && entry && unlikelyJump(entry, around);
  const hint = jump
    ? t('odometer.jump', { distance: distance(jump, unit) })
    : previous && t('odometer.last', { reading: distance(previous.odometer, unit) });

  const saveAsEarlier = async () => {
    set('earlierThatDay', true);
    await submit();
    set('earlierThatDay', false);
  };
  const refusal = fieldState.error?.type;
  const conflict =
    (refusal === OFFERS_EARLIER || refusal === CONFLICT) && around && entry
      ? odometerFault(entry, around, { isNew: refusal === OFFERS_EARLIER, earlierThatDay: false })
      : undefined;
  // The other reading has been corrected since.
  const isSettled = conflict === null;
  useEffect(() => {
    if (isSettled) clearErrors('odometer');
  }, [isSettled, clearErrors]);
  const offer = conflict && (
    <ChipWrap className="pb-1.5">
      {conflict.sameDay && <PillChip highlighted label={t('odometer.earlierThatDay')} onPress={saveAsEarlier} />}
      <PillChip
        label={t('odometer.correctOther', { reading: distance(conflict.reading.odometer, unit) })}
        onPress={() => editReading(vehicleId, conflict.reading)}
      />
      {!conflict.sameDay && (
        <AppText size="caption" tone="muted" className="basis-full">
          {t('odometer.checkPlace')}
        </AppText>
      )}
    </ChipWrap>
  );

  // The blank hint holds its line, so that the form doesn't jump when the last reading arrives.
  return (
    <NumberField
      control={control}
      name="odometer"
      label={t('field.odometer')}
      suffix={unit}
      hint={hint ?? (around === undefined ? ' ' : undefined)}
      hintWarns={!!jump}
      below={offer}
      {...input}
    />
  );
}
