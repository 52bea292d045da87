import { useSettings } from '@/store/selectors';
import { useActiveVehicle } from '@/store/useLog';

export function useDistanceUnit() {
  const { distanceUnit } = useSettings();
  return useActiveVehicle()?.distanceUnit ?? distanceUnit;
}
