import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Position } from '@/domain/garages/geo';

const RECENT_MS = 5 * 60_000;
const LONGEST_WAIT_MS = 15_000;

async function locate() {
  const recent = await getLastKnownPositionAsync({ maxAge: RECENT_MS });
  if (recent) return recent;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooLate = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), LONGEST_WAIT_MS)));
  return Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.Balanced }), tooLate]).finally(() =>
    clearTimeout(timer),
  );
}

/** Asks for permission if need be. Null when it is refused, location is off, or no position comes. */
export async function devicePosition(): Promise<Position | null> {
  try {
    const found = (await requestForegroundPermissionsAsync()).granted ? await locate() : null;
    return found && { lat: found.coords.latitude, lng: found.coords.longitude };
  } catch {
    return null;
  }
}
