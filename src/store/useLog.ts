import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useState, useSyncExternalStore } from 'react';

import { allVehicles } from '@/db/reads/vehicles';

import { appStore, useStored } from './appStore';
import { type LogRead, queryCache } from './queryCache';

/** A screen that is out of sight stays at its revision, and catches up when it is shown again. */
function useVisibleRevision() {
  const navigation = useContext(NavigationContext);
  const [revision] = useState(() => {
    let seen = appStore.getState().runtime.revision;
    return () => (seen = navigation?.isFocused() === false ? seen : appStore.getState().runtime.revision);
  });
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [appStore.subscribe(notify), navigation?.addListener('focus', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, revision);
}

/**
 * Reads from the logbook, again after each write. `read` must be defined outside the component.
 * Undefined until the first answer; while a newer one loads, the last one stays. A failure goes to the screen's error page.
 */
export function useLog<Args, Result>(read: LogRead<Args, Result>, args: Args): Result | undefined {
  const { data, error } = queryCache.useReadQuery(
    { read, args, revision: useVisibleRevision() },
    { selectFromResult: (result) => ({ data: result.data, error: result.error }) },
  );
  if (error) throw new Error(String(error));
  return data as Result | undefined;
}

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
