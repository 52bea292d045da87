import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo } from 'react';

import { appStore, useStored } from '../appStore';
import { type LogRead, queryCache } from './queryCache';
import { subscribeWhileShown } from './screenPresence';

const { initiate, select } = queryCache.endpoints.read;

/**
 * Reads from the logbook, again after each write to what it read. `read` must be defined outside the component, and `args` be plain data.
 * Undefined until the first answer; while a newer one loads, the last one stays. A failure goes to the screen's error page.
 * `deviceState` has no tag, so read what changes there with `readLog`.
 */
export function useLog<Args, Result>(read: LogRead<Args, Result>, args: Args): Result | undefined {
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key ?? '';
  const argsText = JSON.stringify({ args });

  useEffect(
    () => subscribeWhileShown(navigation, routeKey, () => appStore.dispatch(initiate({ read, argsText }))),
    [read, argsText, navigation, routeKey],
  );

  const selectEntry = useMemo(() => select({ read, argsText }), [read, argsText]);
  // Only a new answer draws the screen again.
  const { data, error, isSuccess, isError } = useStored(
    selectEntry,
    (last, next) =>
      !(next.isSuccess || next.isError) || (last.status === next.status && last.data?.data === next.data?.data),
  );

  if (isError) throw new Error(String(error));
  return isSuccess ? (data.data as Result) : undefined;
}
