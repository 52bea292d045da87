import { useEffect, useState } from 'react';

import { lastGaragePlace } from '@/db/reads/garages';
import type { Place, Position } from '@/domain/garages/geo';
import { cityOfRegion, cityOfTimeZone, LAST_RESORT } from '@/domain/garages/regionCities';
import { deviceRegion } from '@/lib/device/deviceLocale';
import { devicePosition } from '@/lib/device/devicePosition';
import { readLog } from '@/store/profile/currentProfile';
import { useActiveVehicle, useVehicles } from '@/store/queries/useVehicles';

import { useGarageAnswer } from './garageQueries';

/**
 * Where the map starts: the device, else the vehicle's city, else the last search, else a city of the device's region.
 * It doesn't wait for the device, whose permission dialog may stay unanswered. Undefined stands for not known yet.
 */
export function useHomeArea() {
  const [device, setDevice] = useState<Position | null>();
  const [lastSearch, setLastSearch] = useState<Place | null>();
  const [active, vehicles] = [useActiveVehicle(), useVehicles()];
  const city = active?.city || vehicles?.find((vehicle) => !vehicle.archived && vehicle.city)?.city;
  const ofVehicle = useGarageAnswer(city && !device ? { q: city } : null);
  const isSettled = vehicles && lastSearch !== undefined && !ofVehicle.isFetching;
  const known = ofVehicle.answer?.place ?? lastSearch ?? cityOfRegion(deviceRegion());
  const zoneCity = cityOfTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
  const ofZone = useGarageAnswer(isSettled && !known && !device && zoneCity ? { q: zoneCity } : null);

  useEffect(() => {
    void devicePosition().then(setDevice);
    readLog(lastGaragePlace.read).then(setLastSearch, () => setLastSearch(null));
  }, []);

  async function locate() {
    const position = await devicePosition();
    setDevice(position);
    return position;
  }

  const fallback = isSettled && !ofZone.isFetching ? (known ?? ofZone.answer?.place ?? LAST_RESORT) : undefined;
  return { device, fallback, locate };
}
