import { type Control, useWatch } from 'react-hook-form';

import { SheetField } from '@/components/form/SheetField';
import { activeHandovers } from '@/db/reads/rentalLists';
import { overlappingContracts } from '@/db/reads/rentals';
import { stageOf } from '@/domain/rentals/stage';
import { vehicleLabel } from '@/features/entries';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import type { ContractValues } from '../contractValues';
import { datesText } from '../rentalText';
import { useWallTime } from '../useWallTime';

/** Says which vehicles are free for the dates, and lists those first. */
export function FreeVehicleField({
  control,
  contractId,
  fixed,
}: {
  control: Control<ContractValues>;
  contractId: string;
  fixed: boolean;
}) {
  const format = useFormat();
  const { t } = format;
  const [startDay, startTime, endDay, endTime] = useWatch({
    control,
    name: ['startDay', 'startTime', 'endDay', 'endTime'],
  });
  const booked = useLog(overlappingContracts, {
    id: contractId,
    start: `${startDay}T${startTime}`,
    end: `${endDay}T${endTime}`,
  });
  const now = useWallTime();
  const overdue = useLog(activeHandovers, undefined)?.filter((handovers) => stageOf(handovers, now) === 'overdue');
  const vehicles = useVehicles() ?? [];
  const options = vehicles
    .filter(({ archived }) => !archived)
    .map((vehicle) => {
      const { id } = vehicle;
      const { label, detail } = vehicleLabel(vehicle, vehicles);
      const other = booked?.find(({ vehicleId }) => vehicleId === id);
      const hindrance = other
        ? t('rental.availability.taken', { dates: datesText(format, other) })
        : overdue?.some(({ vehicleId }) => vehicleId === id) && t('rental.availability.notBack');
      return {
        value: id,
        label,
        detail: joinDetails(detail, hindrance || t('rental.availability.free')),
        isFree: !hindrance,
      };
    })
    .sort((a, b) => Number(b.isFree) - Number(a.isFree));
  return (
    <SheetField
      control={control}
      name="vehicleId"
      label={t('field.vehicle')}
      options={options}
      hint={fixed && options.length > 1 ? t('rental.vehicleFixed') : undefined}
      fixed={fixed || options.length < 2}
    />
  );
}
