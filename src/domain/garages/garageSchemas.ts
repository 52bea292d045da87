import * as z from '../../libraries/zod';
import * as field from '../records/fields';

const latitude = z.number().check(z.gte(-90), z.lte(90));
const longitude = z.number().check(z.gte(-180), z.lte(180));
const details = { services: z.array(field.name).check(z.maxLength(50)), hours: field.note, address: field.note };

export const garageSchemas = {
  favourite: z.object({
    providerId: field.name,
    name: field.name,
    lat: latitude,
    lng: longitude,
    ...details,
  }),
  ownGarage: z.object({
    name: field.name.check(z.minLength(1)),
    phone: field.name,
    lat: field.optional(latitude),
    lng: field.optional(longitude),
    starred: z.boolean(),
    ...details,
  }),
};
