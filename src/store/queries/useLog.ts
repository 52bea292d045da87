import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

import { allVehicles } from '@/db/reads/vehicles';

import { appStore, useStored } from '../appStore';
import { keepingSameParts } from './keepingSameParts';
import { type LogRead, queryCache } from './queryCache';
import { needsFreshData } from './screenPresence';

const { initiate, select } = queryCache.endpoints.read;
const currentRevision = () => appStore.getState().runtime.revision;

/**
 * Reads from the logbook, again after each write. `read` must be defined outside the component, and `args` be plain data.
 * Undefined until the first answer; while a newer one loads, the last one stays. A failure goes to the screen's error page.
 */
export function useLog<Args, Result>(read: LogRead<Args, Result>, args: Args): Result | undefined {
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  const argsText = JSON.stringify({ args });
  const [data, setData] = useState(
    () => select({ read, argsText, revision: currentRevision() })(appStore.getState()).data,
  );
  const [failure, setFailure] = useState<unknown>();

  // Asking happens outside rendering, so a write costs a screen one render, and none if its answer is the same.
  useEffect(() => {
    let asked: { revision: number; unsubscribe: () => void } | undefined;
    function refresh() {
      const revision = currentRevision();
      if (asked && (asked.revision === revision || !needsFreshData(navigation, routeKey))) return;
      const previous = asked;
      const mine = (asked = { revision, unsubscribe: () => undefined as void });
      const request = appStore.dispatch(initiate({ read, argsText, revision }));
      mine.unsubscribe = request.unsubscribe;
      previous?.unsubscribe();
      void request.then((answer) => {
        if (asked !== mine) return;
        if (answer.error) setFailure(answer.error);
        else if (answer.isSuccess) setData((last: unknown) => keepingSameParts(last, answer.data));
      });
    }
    refresh();
    const stops = [appStore.subscribe(refresh), navigation?.addListener('focus', refresh)];
    return () => {
      stops.forEach((stop) => stop?.());
      asked?.unsubscribe();
      asked = undefined;
    };
  }, [read, argsText, navigation, routeKey]);

  if (failure) throw new Error(String(failure));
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
