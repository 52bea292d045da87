import type { FastifyPluginAsync } from 'fastify';
import * as z from 'zod';

import { GARAGE_SERVICES, type GarageAnswer } from '@/domain/garages/garages';
import { LIMITS } from '@/domain/records/limits';

import type { ServerDb } from '../database';
import { indexCities } from './cityList';
import { hasGarages, searchGarages } from './search';

const ATTRIBUTION = '© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0)';

// `?lat=&lng=&service=` leaves all three out.
const optional = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (typeof value === 'string' ? value.trim() || undefined : value), schema.optional());

const degrees = (most: number) => optional(z.coerce.number().min(-most).max(most));

const querySchema = z
  .object({
    lat: degrees(90),
    lng: degrees(180),
    service: optional(z.enum(GARAGE_SERVICES)),
    q: optional(z.string().max(LIMITS.nameLength)),
    by: optional(z.literal('name')),
    region: optional(z.string().max(3).toUpperCase()),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give both lat and lng')
  .refine(({ lat, service, q }) => lat !== undefined || service || q, 'Give lat and lng, service or q');

export const garageRoutes: FastifyPluginAsync<{ db: ServerDb }> = async (app, { db }) => {
  // So that the first search by text doesn't wait for it. A server without garages saves the memory.
  app.addHook('onListen', async () => void ((await hasGarages(db)) && (await indexCities())));

  // The address holds the user's position, so requests are neither logged nor cached.
  app.get('/garages', { logLevel: 'warn' }, async (request, reply) => {
    // The web app's own Garages page has the same path.
    if (request.url === '/garages' && request.headers.accept?.includes('text/html')) return reply.callNotFound();
    reply.header('Cache-Control', 'no-store');

    const query = querySchema.safeParse(request.query);
    if (!query.success) return reply.code(400).send({ code: 'invalid', message: z.prettifyError(query.error) });
    const found = await searchGarages(db, query.data);
    const loaded = found.garages.length > 0 || (await hasGarages(db));
    return { ...found, loaded, attribution: ATTRIBUTION } satisfies GarageAnswer;
  });
};
