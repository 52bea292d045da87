import { useEffect, useState } from 'react';

import { lastGaragePlace } from '@/db/reads/garages';
import type { Place, Position } from '@/domain/geo';
import { cityOfRegion } from '@/domain/regionCities';
import { deviceRegion } from '@/lib/deviceLocale';
import { devicePosition } from '@/lib/devicePosition';
import { readLog } from '@/store/openLog';
import { useActiveVehicle, useVehicles } from '@/store/useLog';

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
  const { answer, isFetching } = useGarageAnswer(city && !device ? { q: city } : null);

  useEffect(() => {
    void devicePosition().then(setDevice);
    readLog(lastGaragePlace.read).then(setLastSearch, () => setLastSearch(null));
  }, []);

  async function locate() {
    const position = await devicePosition();
    setDevice(position);
    return position;
  }

  const isKnown = vehicles && lastSearch !== undefined && !isFetching;
  const fallback = isKnown ? (answer?.place ?? lastSearch ?? cityOfRegion(deviceRegion())) : undefined;
  return { device, fallback, locate };
}
