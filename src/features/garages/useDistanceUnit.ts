import { useActiveVehicle } from '@/store/queries/useLog';
import { useSettings } from '@/store/selectors';

export function useDistanceUnit() {
  const { distanceUnit } = useSettings();
  return useActiveVehicle()?.distanceUnit ?? distanceUnit;
}
