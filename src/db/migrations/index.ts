import { fieldNamesOf, RECORD_KINDS } from '@/domain/records/schemas';
import { getTableName } from '@/libraries/drizzle';

import { inTransaction, type SqlConnection } from '../connection';
import { recordTables } from '../schema';
import { MIGRATIONS } from './migrationList';

export class NewerDatabaseError extends Error {}

/** The fields that have no column yet, and that the app therefore dropped from what it pulled. */
async function listAddedFields(connection: SqlConnection) {
  for (const kind of RECORD_KINDS) {
    const columns = await connection.query('SELECT name FROM pragma_table_info(?)', [getTableName(recordTables[kind])]);
    for (const name of fieldNamesOf(kind).filter((field) => !columns.flat().includes(field)))
      await connection.query('INSERT INTO temp.addedFields VALUES (?, ?)', [kind, name]);
  }
}

// Pulling from the start brings the values of the added fields.
const CATCH_UP = `
  UPDATE versions SET unseenFields = (SELECT json_group_array(name) FROM (
    SELECT name FROM addedFields WHERE kind = versions.kind UNION SELECT value FROM json_each(unseenFields)))
  WHERE NOT deleted AND kind IN (SELECT kind FROM addedFields);
  UPDATE deviceState SET value = json_set(value, '$.cursor', 0) WHERE id = 'syncPosition';
  DROP TABLE addedFields;`;

/** One transaction, so an upgrade that is cut short leaves the old data whole. */
export async function migrate(connection: SqlConnection) {
  const applied = Number((await connection.query('PRAGMA user_version', []))[0]?.[0]);
  if (applied > MIGRATIONS.length) throw new NewerDatabaseError(`Database format ${applied}`);
  if (applied === MIGRATIONS.length) return;
  await inTransaction(connection, async () => {
    await connection.exec('CREATE TEMP TABLE addedFields (kind, name)');
    if (applied > 0) await listAddedFields(connection);
    await connection.exec(
      `${MIGRATIONS.slice(applied).join('')} ${CATCH_UP} PRAGMA user_version = ${MIGRATIONS.length};`,
    );
  });
}
