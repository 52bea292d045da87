import { fetchGarages } from '@/api/garages';
import { http, SERVER_URL } from '@/api/http';
import type { GarageAnswer, GarageQuery } from '@/domain/garages/garages';
import { deviceRegion } from '@/lib/device/deviceLocale';
import { skipToken } from '@/libraries/reduxToolkit';
import { queryCache } from '@/store/queries/queryCache';

const { useGaragesQuery } = queryCache.injectEndpoints({
  endpoints: (build) => ({
    garages: build.query<GarageAnswer, GarageQuery>({
      queryFn: (query) =>
        fetchGarages(http, { ...query, region: deviceRegion() ?? undefined }).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: String(error) }),
        ),
    }),
  }),
});

/** Asks nothing while the query is null, or without a server. */
export function useGarageAnswer(query: GarageQuery | null) {
  const { currentData, isFetching, isError, refetch } = useGaragesQuery(query && SERVER_URL ? query : skipToken);
  return { answer: currentData, isFetching, isError, refetch };
}
