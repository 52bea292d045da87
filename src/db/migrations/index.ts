import type { SqlConnection } from '../connection';
import { firstSchema } from './firstSchema';

/** Append only: a released migration has already run on people's phones. */
const MIGRATIONS = [firstSchema];

export class NewerDatabaseError extends Error {}

export async function migrate(connection: SqlConnection) {
  const applied = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
  if (applied > MIGRATIONS.length) throw new NewerDatabaseError(`Database format ${applied}`);
  if (applied === MIGRATIONS.length) return;
  await connection.exec(
    `BEGIN; ${MIGRATIONS.slice(applied).join('')} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`,
  );
}
