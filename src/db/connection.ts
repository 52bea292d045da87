import type { SqliteRemoteDatabase } from '@/libraries/drizzle';

export type SqlValue = string | number | null;

/** One SQLite connection. Only reads may overlap. */
export interface SqlConnection {
  exec(script: string): Promise<void>;
  /** Rows come back as arrays of values. */
  query(statement: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export type Db = SqliteRemoteDatabase;

export async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>) {
  await connection.exec('BEGIN');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
