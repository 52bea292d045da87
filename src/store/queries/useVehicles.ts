import { allVehicles } from '@/db/reads/vehicles';

import { useStored } from '../appStore';
import { useLog } from './useLog';

/** Archived ones last. */
export const useVehicles = () => useLog(allVehicles, undefined);

/** Undefined while loading; null if it doesn't exist. */
export function useVehicle(id: string | undefined) {
  const vehicles = useVehicles();
  return vehicles && (vehicles.find((vehicle) => vehicle.id === id) ?? null);
}

export const activeAmong = <V extends { id: string; archived: boolean }>(vehicles: V[], activeId: string | null) =>
  vehicles.find(({ id, archived }) => id === activeId && !archived) ??
  vehicles.find(({ archived }) => !archived) ??
  null;

export function useActiveVehicle() {
  const vehicles = useVehicles();
  const activeId = useStored((state) => state.settings.activeVehicleId);
  return vehicles && activeAmong(vehicles, activeId);
}
