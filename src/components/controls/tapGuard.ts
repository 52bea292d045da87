// Longer than a double tap, and shorter than it takes to see something new and aim at it.
const GUARD_MS = 500;
// A finger's second tap lands within this of its first.
const REACH = 32;

export type GuardedSpot = { left: number; top: number; width: number; height: number };

export type TapEvent = { nativeEvent: { pageX?: number; pageY?: number } };

let spot: GuardedSpot | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let listener: ((guarded: GuardedSpot | null) => void) | undefined;

function setSpot(next: GuardedSpot | null) {
  clearTimeout(timer);
  spot = next;
  listener?.(next);
}

/** Whoever types is not in the middle of a double tap. */
export const endTapGuard = () => setSpot(null);

export function onTapGuard(next: typeof listener) {
  listener = next;
}

/**
 * Answers false for the second half of a double tap. `TapShield` covers the spot, so that it can't land on a switch,
 * a field or a backdrop either. A press by keyboard or screen reader has no spot.
 */
export function takeTap(event?: TapEvent) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x || !y) return true;
  if (spot && Math.abs(spot.left + REACH - x) < REACH && Math.abs(spot.top + REACH - y) < REACH) return false;
  setSpot({ left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH });
  // On a slow device the time counts from the frame that shows what the tap did.
  requestAnimationFrame(() => {
    clearTimeout(timer);
    timer = setTimeout(endTapGuard, GUARD_MS);
  });
  return true;
}
