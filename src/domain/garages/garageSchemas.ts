import * as z from 'zod/mini';

import * as field from '../records/fields';

export const garageSchemas = {
  favourite: z.object({
    providerId: field.name,
    name: field.name,
    lat: z.number().check(z.gte(-90), z.lte(90)),
    lng: z.number().check(z.gte(-180), z.lte(180)),
    services: z.array(field.name).check(z.maxLength(50)),
    hours: field.note,
    address: field.note,
  }),
};
