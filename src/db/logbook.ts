import { drizzle } from '@/libraries/drizzle';

import { type Db, inTransaction, type SqlConnection, type SqlValue } from './connection';
import { migrate } from './migrations';
import { type LogTag, tagsOfStatement } from './tags';
import { type ClockAndIds, type Origin, Transaction } from './transaction';

/** `stored` leaves out the kinds of which only derived figures changed. */
export type LogChange = { origin: Origin; tags: LogTag[]; stored: LogTag[] };

// A write is stamped when it begins, so it must not wait long for its commit.
const PREPARED_WRITE_MS = 10_000;

/** Knows which kinds of record the statements that it has run name. */
function watchedDb(connection: SqlConnection) {
  const statements = new Set<string>();
  return {
    db: drizzle(async (statement, params: SqlValue[], method) => {
      statements.add(statement);
      const rows = await connection.query(statement, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    }),
    tagsOf: (use: 'read' | 'written' | 'stored') => [
      ...new Set([...statements].flatMap((statement) => tagsOfStatement(statement)[use])),
    ],
  };
}

/** One user's records on this device. Everything waits in one queue, so no read sees half a write. */
export class Logbook {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(change: LogChange) => void>();
  /** The reads that share the queue's last turn. */
  private batch: { started: Promise<unknown>; reads: Promise<unknown>[]; done: Promise<void> } | null = null;

  private dropPreparedWrite?: () => void;

  private constructor(
    private readonly connection: SqlConnection,
    private readonly clockAndIds: ClockAndIds,
  ) {}

  static async open(connection: SqlConnection, clockAndIds: ClockAndIds) {
    await migrate(connection);
    return new Logbook(connection, clockAndIds);
  }

  read<T>(query: (db: Db) => PromiseLike<T>): Promise<T> {
    return this.inTurn(() => query(watchedDb(this.connection).db));
  }

  /**
   * Also says what the answer depends on. Reads that are asked for together run side by side and answer together, so a
   * screen is drawn once, with figures that agree.
   */
  async readWithTags<T>(query: (db: Db) => PromiseLike<T>) {
    const { started, reads, done } = (this.batch ??= this.newBatch());
    const { db, tagsOf } = watchedDb(this.connection);
    const answer = started.then(() => query(db));
    reads.push(answer.catch(() => undefined));
    await done;
    return { data: await answer, tags: tagsOf('read') };
  }

  /** The one write path: records, what derives from them and the outbox change together, or not at all. */
  write<T>(work: (tx: Transaction) => PromiseLike<T>, origin: Origin = 'user'): Promise<T> {
    return this.inTurn(async () => {
      const { db, tagsOf } = watchedDb(this.connection);
      const tx = new Transaction(db, origin, this.clockAndIds);
      const result = await inTransaction(this.connection, async () => {
        const answer = await work(tx);
        await tx.settle();
        return answer;
      });
      const tags = tagsOf('written');
      if (tx.hasErased) await this.overwriteDeleted();
      if (tags.length > 0 || tx.hasStored)
        for (const listener of this.listeners) listener({ origin, tags, stored: tagsOf('stored') });
      return result;
    });
  }

  /**
   * Does a write up to its commit and waits there. Any other use of the log rolls it back first, so nothing can see it
   * or change under it. The function that this returns commits it, or writes afresh if it is gone or has failed.
   */
  prepareWrite<T>(work: (tx: Transaction) => PromiseLike<T>) {
    let decide: (commits: boolean) => void;
    const commits = new Promise<boolean>((resolve) => (decide = resolve));
    const expiry = setTimeout(() => decide(false), PREPARED_WRITE_MS);
    const deadline = this.clockAndIds.now() + PREPARED_WRITE_MS;
    const outcome = this.write(async (tx) => {
      const answer = await work(tx);
      await tx.settle();
      if (!(await commits)) throw new Error('The prepared write was dropped');
      return { answer };
    })
      .catch(() => null)
      .finally(() => clearTimeout(expiry));
    this.dropPreparedWrite = () => decide(false);
    return async () => {
      // Timers stand still while a phone sleeps.
      decide(this.clockAndIds.now() <= deadline);
      const committed = await outcome;
      return committed ? committed.answer : this.write(work);
    };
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
    const reads: Promise<unknown>[] = [];
    const started = this.queue;
    const done = this.inTurn(async () => {
      for (const read of reads) await read;
      if (this.batch?.reads === reads) this.batch = null;
    });
    return { started, reads, done };
  }

  private inTurn<T>(task: () => PromiseLike<T>): Promise<T> {
    this.dropPreparedWrite?.();
    this.batch = null;
    const turn = this.queue.then(task);
    this.queue = turn.catch(() => undefined);
    return turn;
  }
}
