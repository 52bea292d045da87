import { setTimeout as pause } from 'node:timers/promises';

import { emptyWriteLog, type ServerDb } from '../database';
import { logFailure } from '../problems';

/** The eraser rests this many times as long as it works. */
const REST = 3;
const PARTS_A_CHECKPOINT = 8;
const RETRY_MS = 1000;
const PATIENCE_MS = 2000;

/** Answers false when nothing is left. */
async function eraseOnePart(db: ServerDb) {
  const content = await db
    .selectFrom('file_contents')
    .select('id')
    .where('user_id', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (!content) return false;
  const next = db.selectFrom('file_parts').select('part').where('content_id', '=', content.id).limit(1);
  const { numDeletedRows } = await db
    .deleteFrom('file_parts')
    .where('content_id', '=', content.id)
    .where('part', '=', next)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) await db.deleteFrom('file_contents').where('id', '=', content.id).execute();
  return true;
}

/** Overwrites what was deleted, in steps so short that no request notices. */
export function startEraser(db: ServerDb) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running: Promise<void> | null = null;
  let isWanted = false;

  async function eraseAll() {
    while (isWanted) {
      isWanted = false;
      for (let step = 1, began = performance.now(); await eraseOnePart(db); step++, began = performance.now()) {
        if (step % PARTS_A_CHECKPOINT === 0) await emptyWriteLog(db, 'passive');
        await pause(REST * (performance.now() - began), null, { signal });
      }
      // A backup that is still reading keeps the log from being emptied.
      if (!(await emptyWriteLog(db, 'truncate'))) isWanted = await pause(RETRY_MS, true, { signal });
    }
  }

  return {
    /** Call after deleting. Settles when all is gone or, if that takes long, while the rest is still going. */
    async erase() {
      isWanted = true;
      running ??= eraseAll()
        .catch((error: unknown) => void (signal.aborted || logFailure('erase', error)))
        .finally(() => (running = null));
      await Promise.race([running, pause(PATIENCE_MS, null, { ref: false })]);
    },
    async stop() {
      stopping.abort();
      await running;
    },
  };
}

export type Eraser = ReturnType<typeof startEraser>;
