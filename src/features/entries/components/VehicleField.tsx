import type { Control, FieldValues, Path } from 'react-hook-form';

import { SheetField } from '@/components/form/SheetField';
import type { VehicleRow } from '@/db/schema';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { vehicleLabel } from '../vehicleLabel';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  fixed?: boolean;
  onPicked?: (vehicle: VehicleRow) => void;
};

export function VehicleField<Values extends { vehicleId: string }>({ control, fixed, onPicked }: Props<Values>) {
  const { t } = useFormat();
  const inUse = useVehicles()?.filter((vehicle) => !vehicle.archived) ?? [];
  return (
    <SheetField
      control={control}
      name={'vehicleId' as Path<Values>}
      label={t('field.vehicle')}
      options={inUse.map((vehicle) => ({ value: vehicle.id, ...vehicleLabel(vehicle, inUse) }))}
      fixed={fixed || inUse.length < 2}
      onPicked={(id) => inUse.filter((vehicle) => vehicle.id === id).forEach((vehicle) => onPicked?.(vehicle))}
    />
  );
}

/** Looks up the vehicle that a form's values name. */
export function useChosenVehicle(first: VehicleRow) {
  const vehicles = useVehicles();
  return (id: string) => vehicles?.find((vehicle) => vehicle.id === id) ?? first;
}
