import { useEffect, useState } from 'react';

import { SERVER_URL } from '@/api/http';
import { lastGaragePlace, savedGarages } from '@/db/reads/garages';
import { type GarageQuery, hasPosition, isOwnGarage, nameKey } from '@/domain/garages/garages';
import { metresBetween, type Position } from '@/domain/garages/geo';
import { writeLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { useGarageAnswer } from './garageQueries';
import { useHomeArea } from './useHomeArea';

/** `area` is where the user has moved the map. */
type Criteria = Pick<GarageQuery, 'q' | 'by' | 'service'> & { area?: Position };

type SearchTrouble = 'noServer' | 'unreachable' | 'notLoaded' | 'noneFound';

export function useGarageSearch() {
  const { t } = useFormat();
  const [criteria, setCriteria] = useState<Criteria>({});
  const { q, by, service, area } = criteria;
  const { device, fallback, locate } = useHomeArea();
  const start = area ?? device ?? fallback;
  const { answer, isFetching, isError, refetch } = useGarageAnswer(
    start ? { lat: start.lat, lng: start.lng, q, by, service } : null,
  );
  const saved = useLog(savedGarages, undefined) ?? [];

  const place = answer?.place;
  useEffect(() => {
    // Only a convenience, so a full disk needs no message here.
    if (place) writeLog((tx) => lastGaragePlace.write(tx.db, place)).catch(() => undefined);
  }, [place]);

  function troubleNow(): SearchTrouble | null {
    if (!SERVER_URL) return 'noServer';
    if (isFetching) return null;
    if (isError) return 'unreachable';
    if (!answer || answer.garages.length > 0) return null;
    return answer.loaded ? 'noneFound' : 'notLoaded';
  }

  function caption() {
    if (place) return t('garages.around', { place: place.name });
    if (q && answer) return t('garages.named', { text: q });
    if (area) return t('garages.thisArea');
    return device ? t('garages.aroundYou') : fallback && t('garages.around', { place: fallback.name });
  }

  const trouble = troubleNow();
  const origin = place ?? start;
  // A server's answer holds the favourites nearby, but never the user's own garages.
  const isOffline = !!trouble && trouble !== 'noneFound';
  const onDevice = saved
    .map(({ garage }) => garage)
    .filter(
      (garage) =>
        (isOffline || isOwnGarage(garage)) &&
        (!service || garage.services.includes(service)) &&
        (!q || !!place || nameKey(garage.name).includes(nameKey(q))),
    );
  const garages = [...onDevice, ...((!isOffline && answer?.garages) || [])]
    .map((garage) => ({ ...garage, metres: origin && hasPosition(garage) ? metresBetween(origin, garage) : null }))
    .sort((a, b) => (a.metres ?? 0) - (b.metres ?? 0));

  return {
    ...{ criteria, garages, trouble, device, locate },
    centre: (q && !place && answer && garages.find(hasPosition)) || origin,
    caption: caption(),
    isCitySearch: !!place,
    isLoading: isFetching || !start,
    starredIds: new Set(saved.flatMap(({ garage, starred }) => (starred ? garage.id : []))),
    change: (changes: Criteria) => setCriteria((current) => ({ ...current, ...changes })),
    retry: () => void refetch(),
  };
}

export type GarageSearch = ReturnType<typeof useGarageSearch>;
