import type { Pace } from '@/domain/pacing';

const LONGEST_TURN_MS = 40;

/** Lets the screen draw, and shows progress, whenever the work has run for a while. */
export function pacer(onProgress?: (share: number) => void): Pace {
  let lastTurn = Date.now();
  return async (share) => {
    if (Date.now() - lastTurn < LONGEST_TURN_MS) return;
    onProgress?.(share);
    await new Promise((resolve) => setTimeout(resolve));
    lastTurn = Date.now();
  };
}
