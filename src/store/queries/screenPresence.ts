import type { NavigationProp, ParamListBase } from '@react-navigation/native';

/** The route keys of forms that are saving, and so about to close. */
export const savingScreens = new Set<string>();

/**
 * A screen that is out of sight catches up when it is shown again. The one under a form that is saving
 * doesn't wait for that, so it is up to date by the time the form has gone.
 */
export function needsFreshData(navigation: NavigationProp<ParamListBase> | undefined, routeKey = '') {
  if (!navigation) return true;
  if (navigation.isFocused()) return !savingScreens.has(routeKey);

  const { type, routes, index } = navigation.getState();
  const next =
    type === 'tab'
      ? routes[index]?.key === routeKey && navigation.getParent()?.getState().routes[1]
      : routes[routes.findIndex(({ key }) => key === routeKey) + 1];
  return !!next && savingScreens.has(next.key);
}
