import { firstSchema } from './firstSchema';
import { secondSchema } from './secondSchema';

/** Append only: a released migration has already run on people's phones. */
export const MIGRATIONS = [firstSchema, secondSchema];
