import type { AxiosInstance } from 'axios';

import type { GarageAnswer, GarageQuery } from '@/domain/garages/garages';

// About 100 m, so the server never learns which house the user is in.
const blurred = (degrees: number | undefined) => degrees?.toFixed(3);

export async function fetchGarages(client: AxiosInstance, query: GarageQuery) {
  const params = { ...query, lat: blurred(query.lat), lng: blurred(query.lng) };
  const { data } = await client.get<GarageAnswer>('/garages', { params });
  // A hotspot's sign-in page answers 200 too.
  if (!Array.isArray(data?.garages)) throw new Error('The answer holds no garages');
  return data;
}
