import type { DataOf } from '@/domain/records/schemas';
import { integer, sqliteTable } from '@/libraries/drizzle';

import { int, key, str } from './columns';

export const currency = sqliteTable('currency', { ...key(), code: str() });

export const entitlement = sqliteTable('entitlement', {
  ...key(),
  plan: str<DataOf<'entitlement'>['plan']>(),
  expiresAt: integer(),
  lastVerifiedAt: int(),
});
