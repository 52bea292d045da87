import type { Control, FieldValues, Path } from 'react-hook-form';

import { SheetField } from '@/components/form/SheetField';
import type { VehicleRow } from '@/db/schema';
import { joinDetails } from '@/i18n/format';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  fixed?: boolean;
  onPicked?: (vehicle: VehicleRow) => void;
};

export function VehicleField<Values extends { vehicleId: string }>({ control, fixed, onPicked }: Props<Values>) {
  const { t } = useFormat();
  const inUse = useVehicles()?.filter((vehicle) => !vehicle.archived) ?? [];
  const isShared = (name: string) => inUse.filter((vehicle) => vehicle.name === name).length > 1;
  return (
    <SheetField
      control={control}
      name={'vehicleId' as Path<Values>}
      label={t('field.vehicle')}
      options={inUse.map(({ id, name, plate }) => ({
        value: id,
        ...(isShared(name) ? { label: joinDetails(name, plate) } : { label: name, detail: plate }),
      }))}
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
