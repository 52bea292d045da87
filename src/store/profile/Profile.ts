import { Logbook } from '@/db/logbook';
import { tokenStorage } from '@/lib/account/tokenStorage';
import { fileStorage } from '@/lib/files/fileStorage';
import { newId } from '@/lib/runtime/newId';
import { openSqlite } from '@/lib/sqlite/sqlite';

import type { AccountConnection } from './AccountConnection';

/** All that is open of one user on this device. Nothing of it outlives `dispose`. */
export class Profile {
  readonly logbook: Promise<Logbook>;
  readonly files: ReturnType<typeof fileStorage>;
  readonly tokens: ReturnType<typeof tokenStorage>;
  /** An open form may still need these, though no record refers to them. */
  readonly newFileIds = new Set<string>();
  /** Made by `connectAccount`, so that the network code stays out of the start-up. */
  connection: Promise<AccountConnection> | null = null;

  constructor(readonly key: string) {
    this.logbook = openSqlite(key).then((sqlite) => Logbook.open(sqlite, { now: () => Date.now(), newId }));
    this.files = fileStorage(key);
    this.tokens = tokenStorage(key);
  }

  async disconnect() {
    const { connection } = this;
    this.connection = null;
    await (await connection)?.close();
  }

  async dispose() {
    await this.disconnect();
    await (await this.logbook.catch(() => null))?.close();
  }
}
