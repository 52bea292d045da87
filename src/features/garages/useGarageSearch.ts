import { useEffect, useState } from 'react';

import { SERVER_URL } from '@/api/http';
import { favouriteGarages, lastGaragePlace } from '@/db/reads/garages';
import { garageOf, type GarageQuery } from '@/domain/garages/garages';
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
  const favourites = useLog(favouriteGarages, undefined) ?? [];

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
  const onDevice = favourites.map(garageOf).filter(({ services }) => !service || services.includes(service));
  const shown = trouble && trouble !== 'noneFound' ? onDevice : (answer?.garages ?? []);
  const garages = origin
    ? shown.map((garage) => ({ ...garage, metres: metresBetween(origin, garage) })).sort((a, b) => a.metres - b.metres)
    : [];

  return {
    ...{ criteria, garages, trouble, device, locate },
    centre: (q && !place && answer?.garages[0]) || origin,
    caption: caption(),
    isCitySearch: !!place,
    isLoading: isFetching || !start,
    starredIds: new Set(favourites.map(({ providerId }) => providerId)),
    change: (changes: Criteria) => setCriteria((current) => ({ ...current, ...changes })),
    retry: () => void refetch(),
  };
}

export type GarageSearch = ReturnType<typeof useGarageSearch>;
