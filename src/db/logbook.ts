import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { RecordKind } from '@/domain/records/kinds';

import type { Db, SqlConnection, SqlValue } from './connection';
import { migrate } from './migrations';
import { type ClockAndIds, type Origin, Transaction } from './transaction';

export type LogChange = { origin: Origin; kinds: ReadonlySet<RecordKind> };

/** One user's records on this device. Everything waits in one queue, so no read sees half a write. */
export class Logbook {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(change: LogChange) => void>();
  private readonly db: Db;

  private constructor(
    private readonly connection: SqlConnection,
    private readonly surroundings: ClockAndIds,
  ) {
    this.db = drizzle(async (statement, params: SqlValue[], method) => {
      const rows = await connection.query(statement, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });
  }

  static async open(connection: SqlConnection, surroundings: ClockAndIds) {
    await migrate(connection);
    return new Logbook(connection, surroundings);
  }

  read<T>(query: (db: Db) => PromiseLike<T>): Promise<T> {
    return this.inTurn(() => query(this.db));
  }

  /** The one write path: records, what derives from them and the outbox change together, or not at all. */
  write<T>(work: (tx: Transaction) => PromiseLike<T>, origin: Origin = 'user'): Promise<T> {
    return this.inTurn(async () => {
      const tx = new Transaction(this.db, origin, this.surroundings);
      let result: T;
      await this.connection.exec('BEGIN');
      try {
        result = await work(tx);
        await tx.settle();
        await this.connection.exec('COMMIT');
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        await this.connection.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
      if (tx.isVisible) for (const listener of this.listeners) listener({ origin, kinds: tx.kinds });
      return result;
    });
  }

  onChange(listener: (change: LogChange) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  close() {
    return this.inTurn(() => this.connection.close());
  }

  private inTurn<T>(task: () => PromiseLike<T>): Promise<T> {
    const turn = this.queue.then(task);
    this.queue = turn.catch(() => undefined);
    return turn;
  }
}
