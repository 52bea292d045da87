import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useMemo, useSyncExternalStore } from 'react';

import { appStore } from '../appStore';
import { type LogRead, queryCache, type ReadRequest } from './queryCache';
import { type ScreenNavigation, subscribeWhileShown } from './screenPresence';

const { initiate, select } = queryCache.endpoints.read;

/** Has an answer ready for a screen that is about to be drawn. */
export const prefetchRead = <Args>(read: LogRead<Args, unknown>, args: Args) =>
  appStore.dispatch(initiate({ read, argsText: JSON.stringify({ args }) }, { subscribe: false }));

/** The answer that `useLog` would give, for code outside a component. */
export const readCached = async <Args, Result>(read: LogRead<Args, Result>, args: Args) =>
  (await prefetchRead(read, args).unwrap()).data as Result;

/** Resolves once the screens in sight have their figures after a write. */
export const readsRefreshed = () => Promise.all(appStore.dispatch(queryCache.util.getRunningQueriesThunk()));

/** Only a new answer draws a screen again, and one out of sight only after a pause. */
function watchRead(request: ReadRequest, navigation: ScreenNavigation, routeKey: string) {
  const selectEntry = select(request);
  let last = selectEntry(appStore.getState());
  const subscribe = (draw: () => void) =>
    subscribeWhileShown(navigation, routeKey, () => {
      function takeAnswer() {
        const next = selectEntry(appStore.getState());
        if (!(next.isSuccess || next.isError) || (last.status === next.status && last.data?.data === next.data?.data))
          return;
        last = next;
        draw();
      }
      const query = appStore.dispatch(initiate(request));
      const stopListening = appStore.subscribe(takeAnswer);
      takeAnswer();
      return () => {
        stopListening();
        query.unsubscribe();
      };
    });
  return { subscribe, lastAnswer: () => last };
}

/**
 * Reads from the logbook, again after each write to what it read. `read` must be defined outside the component, and `args` be plain data.
 * Undefined until the first answer; while a newer one loads, the last one stays. A failure goes to the screen's error page.
 * `deviceState` has no tag, so read what changes there with `readLog`.
 */
export function useLog<Args, Result>(read: LogRead<Args, Result>, args: Args): Result | undefined {
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key ?? '';
  const argsText = JSON.stringify({ args });

  const { subscribe, lastAnswer } = useMemo(
    () => watchRead({ read, argsText }, navigation, routeKey),
    [read, argsText, navigation, routeKey],
  );
  const { data, error, isSuccess, isError } = useSyncExternalStore(subscribe, lastAnswer);

  if (isError) throw new Error(String(error));
  return isSuccess ? (data.data as Result) : undefined;
}
