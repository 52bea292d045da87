import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { type Db, inTransaction, type SqlConnection, type SqlValue } from './connection';
import { migrate } from './migrations';
import { type LogTag, tagsOfStatement } from './tags';
import { type ClockAndIds, type Origin, Transaction } from './transaction';

/** `stored` leaves out the kinds of which only derived figures changed. */
export type LogChange = { origin: Origin; tags: LogTag[]; stored: LogTag[] };

/** One user's records on this device. Everything waits in one queue, so no read sees half a write. */
export class Logbook {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(change: LogChange) => void>();
  private readonly db: Db;
  /** Those run since the current read or write began. */
  private readonly statements = new Set<string>();
  private batch: { reads: (() => Promise<unknown>)[]; done: Promise<void> } | null = null;

  private constructor(
    private readonly connection: SqlConnection,
    private readonly clockAndIds: ClockAndIds,
  ) {
    this.db = drizzle(async (statement, params: SqlValue[], method) => {
      this.statements.add(statement);
      const rows = await connection.query(statement, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });
  }

  static async open(connection: SqlConnection, clockAndIds: ClockAndIds) {
    await migrate(connection);
    return new Logbook(connection, clockAndIds);
  }

  read<T>(query: (db: Db) => PromiseLike<T>): Promise<T> {
    return this.inTurn(() => query(this.db));
  }

  /**
   * Also says what the answer depends on. Reads that are asked for together share a turn and answer together, so a
   * screen is drawn once, with figures that agree.
   */
  readWithTags<T>(query: (db: Db) => PromiseLike<T>) {
    const { reads, done } = (this.batch ??= this.newBatch());
    const run = async () => ({ data: await query(this.db), tags: this.tags('read') });
    return new Promise<{ data: T; tags: LogTag[] }>((resolve, reject) =>
      reads.push(() => run().then((answer) => void done.then(() => resolve(answer)), reject)),
    );
  }

  /** The one write path: records, what derives from them and the outbox change together, or not at all. */
  write<T>(work: (tx: Transaction) => PromiseLike<T>, origin: Origin = 'user'): Promise<T> {
    return this.inTurn(async () => {
      const tx = new Transaction(this.db, origin, this.clockAndIds);
      const result = await inTransaction(this.connection, async () => {
        const answer = await work(tx);
        await tx.settle();
        return answer;
      });
      const tags = this.tags('written');
      if (tx.hasErased) await this.overwriteDeleted();
      if (tags.length > 0 || tx.hasStored)
        for (const listener of this.listeners) listener({ origin, tags, stored: this.tags('stored') });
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

  /** Free pages and the journal still hold what was deleted. On a full disk the delete stands without this. */
  private overwriteDeleted() {
    return this.connection.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);').catch(() => undefined);
  }

  private newBatch() {
    const reads: (() => Promise<unknown>)[] = [];
    const done = this.inTurn(async () => {
      for (const read of reads) {
        this.statements.clear();
        await read();
      }
      this.batch = null;
    });
    return { reads, done };
  }

  private tags(use: 'read' | 'written' | 'stored') {
    return [...new Set([...this.statements].flatMap((statement) => tagsOfStatement(statement)[use]))];
  }

  private inTurn<T>(task: () => PromiseLike<T>): Promise<T> {
    const turn = this.queue.then(() => {
      this.statements.clear();
      return task();
    });
    this.queue = turn.catch(() => undefined);
    return turn;
  }
}
