import {
  type ParamListBase,
  type Route,
  type StackNavigationState,
  useNavigationState,
} from '@react-navigation/native';
import { dequal } from 'dequal';
import { createContext, type ReactNode, useDeferredValue, useState } from 'react';

import { useStored } from '@/store/appStore';

/** True in a screen that has been drawn ahead and not opened yet. */
export const IsPreloaded = createContext(false);

/** Stands around each screen of the stack. A preloaded one exists only while a `ScreenPreloader` wants it. */
export function PreloadBoundary({ route, children }: { route: Route<string>; children: ReactNode }) {
  const isPreloaded = useNavigationState((state) =>
    (state as StackNavigationState<ParamListBase>).preloadedRoutes.some(({ key }) => key === route.key),
  );
  const isWanted = useStored((state) => state.runtime.preloadedPath === `/${route.name}`);
  // In slices, between which a tap can get through.
  const hasItsTurn = useDeferredValue(isWanted, false);
  // The router also hands it out for other parameters, as when an entry is opened and not added.
  const [preloadedFor] = useState(isPreloaded && route.params);
  return (
    <IsPreloaded key={String(dequal(preloadedFor, route.params))} value={isPreloaded}>
      {(!isPreloaded || (isWanted && hasItsTurn)) && children}
    </IsPreloaded>
  );
}
