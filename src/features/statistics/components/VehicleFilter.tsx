import { FilterChip } from '@/components/controls/FilterChip';
import { saleOf } from '@/domain/vehicles/sale';
import { useFormat } from '@/store/selectors';

import type { ChosenScope } from '../useScopeChoice';

export function VehicleFilter({ chosen: { vehicles, vehicle, change } }: { chosen: ChosenScope }) {
  const { t } = useFormat();
  if (vehicles.length === 0) return null;
  return (
    <FilterChip
      label={t('field.vehicle')}
      allLabel={t('vehicle.all')}
      options={vehicles.map((each) => ({
        value: each.id,
        label: each.name,
        detail: each.archived ? t(saleOf(each) ? 'sale.sold' : 'vehicle.archived') : each.plate,
      }))}
      value={vehicle?.id ?? null}
      onChange={(vehicleId) => change({ vehicleId })}
    />
  );
}
