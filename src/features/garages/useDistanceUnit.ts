import { useActiveVehicle } from '@/store/queries/useVehicles';
import { useSettings } from '@/store/selectors';

export function useDistanceUnit() {
  const { distanceUnit } = useSettings();
  return useActiveVehicle()?.distanceUnit ?? distanceUnit;
}
