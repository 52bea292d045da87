import { z } from 'zod';

import { recordSchemas } from '@/domain/records/schemas';

import { sha256 } from '../accounts/sessions';

/** Names what this server can store. A device sends what it held back when this changes. */
export const RECORD_FORMAT = sha256(JSON.stringify(z.toJSONSchema(z.object(recordSchemas)))).slice(0, 12);
