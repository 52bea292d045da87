import type { NavigationProp, ParamListBase } from '@react-navigation/native';

/** The route keys of forms that are saving, and so about to close. */
const savingScreens = new Set<string>();
const listeners = new Set<() => void>();

export const isSaving = (routeKey: string) => savingScreens.has(routeKey);

export function setSaving(routeKey: string, saving: boolean) {
  savingScreens[saving ? 'add' : 'delete'](routeKey);
  listeners.forEach((listener) => listener());
}

// Long enough for the screen in sight to be drawn, and for a sync's next batch to arrive.
const QUIET_MS = 500;
let quietTimer: ReturnType<typeof setTimeout> | undefined;
let isCatchingUp = false;

/** Once the writes pause, so that a screen's figures are current when a swipe or a tap brings it back. */
export function catchUpHiddenScreens(whenRead: () => Promise<unknown>) {
  function setCatchingUp(value: boolean) {
    isCatchingUp = value;
    listeners.forEach((listener) => listener());
  }
  clearTimeout(quietTimer);
  quietTimer = setTimeout(() => {
    setCatchingUp(true);
    void whenRead().then(() => setCatchingUp(false));
  }, QUIET_MS);
}

export type ScreenNavigation = NavigationProp<ParamListBase> | undefined;

/** The screen under a form that is saving counts as shown, so it is up to date by the time the form has gone. */
function isShown(navigation: ScreenNavigation, routeKey: string) {
  if (!navigation) return true;
  if (navigation.isFocused() || isCatchingUp) return !isSaving(routeKey);
  const { type, routes, index } = navigation.getState();
  const next =
    type === 'tab'
      ? routes[index]?.key === routeKey && navigation.getParent()?.getState().routes[1]
      : routes[routes.findIndex(({ key }) => key === routeKey) + 1];
  return !!next && isSaving(next.key);
}

/** Keeps a subscription for as long as a screen is in sight. Returns the function that ends this. */
export function subscribeWhileShown(navigation: ScreenNavigation, routeKey: string, subscribe: () => () => void) {
  let unsubscribe: (() => void) | undefined = subscribe();
  function update() {
    if (isShown(navigation, routeKey)) unsubscribe ??= subscribe();
    else unsubscribe = void unsubscribe?.();
  }
  listeners.add(update);
  const stops = (['focus', 'blur'] as const).map((event) => navigation?.addListener(event, update));
  return () => {
    listeners.delete(update);
    stops.forEach((stop) => stop?.());
    unsubscribe?.();
  };
}
