import * as z from '../../libraries/zod';
import * as field from '../records/fields';
import { optional } from '../records/fields';
import { PLANS } from '../records/vocabulary';

export const accountSchemas = {
  currency: z.object({ code: field.currencyCode }),
  entitlement: z.object({ plan: z.enum(PLANS), expiresAt: optional(field.instant), lastVerifiedAt: field.instant }),
};
