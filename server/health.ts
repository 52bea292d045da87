import { randomBytes } from 'node:crypto';
import { statfs } from 'node:fs/promises';

import { LIMITS, megabytes } from '@/domain/records/limits';

import type { ServerDb } from './database';
import { writeContent } from './files/contents';
import type { Eraser } from './files/eraser';
import { isDiskFull, storageFull } from './problems';
import type { ServerSettings } from './settings';

const PROBE_EVERY_MS = 10_000;

export function healthCheck(db: ServerDb, eraser: Eraser, { DATABASE_URL, DATA_DIR, MIN_FREE_MB }: ServerSettings) {
  let fullAt: number | null = null;

  /** PostgreSQL doesn't say how much room it has, nor does a disk quota, so after a failure only a write can tell. */
  async function probe() {
    fullAt = Date.now();
    await db.transaction().execute((tx) => writeContent(tx, randomBytes(LIMITS.attachmentBytes)));
    fullAt = null;
    void eraser.erase();
  }

  return {
    noteFailure(error: unknown) {
      if (isDiskFull(error)) fullAt ??= Date.now();
    },
    async check() {
      await db.selectFrom('secrets').select('name').execute();
      const disk = !DATABASE_URL && (await statfs(DATA_DIR));
      if (disk && megabytes(disk.bavail * disk.bsize) < MIN_FREE_MB) throw storageFull();
      if (fullAt !== null && Date.now() - fullAt > PROBE_EVERY_MS) await probe();
      if (fullAt !== null) throw storageFull();
      return { ok: true };
    },
  };
}
