import type { MenuAction } from '@/components/overlay/askChoice';
import type { VehicleRow } from '@/db/schema';
import { fuelsOfVehicle } from '@/domain/fuel/fillRules';
import { addEntry, TOPIC_ICONS } from '@/features/entries';
import { fuelIconOf, wordingOf } from '@/features/fuel';
import type { Format } from '@/i18n/format';

/** What Home offers to add. A plug-in hybrid has both Fuel and Charge. */
export function quickEntries({ t }: Format, vehicle: VehicleRow): MenuAction[] {
  const vehicleId = vehicle.id;
  const fuels = fuelsOfVehicle(vehicle).filter(
    (fuel, index) => index === 0 || wordingOf(fuel) !== wordingOf(vehicle.fuel),
  );
  return [
    ...fuels.map((fuel) => ({
      icon: fuelIconOf(fuel),
      label: t(`home.quick.${wordingOf(fuel)}`),
      run: () => addEntry('fill', { vehicleId, fuel }),
    })),
    { icon: 'wallet-outline', label: t('home.quick.expense'), run: () => addEntry('expense', { vehicleId }) },
    { icon: TOPIC_ICONS.service, label: t('home.quick.job'), run: () => addEntry('job', { vehicleId }) },
  ];
}
