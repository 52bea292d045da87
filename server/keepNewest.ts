import { sql } from 'kysely';

import type { ServerDb } from './database';

/** How much of each account's bookkeeping is kept, so that it can't grow without end beside the quota. */
export const KEPT_ROWS = {
  // A device with an older checkpoint sends everything again, which loses nothing.
  checkpoints: { by: 'seq', most: 2000 },
  // A device repeats only its last push.
  clamped_writes: { by: 'stamp', most: 1500 },
  discarded_records: { by: 'discarded_at', most: 5000 },
  known_addresses: { by: 'seen_at', most: 20 },
};

export async function keepNewest(db: ServerDb, userId: string, name: keyof typeof KEPT_ROWS) {
  const { by, most } = KEPT_ROWS[name];
  const [rows, age] = [sql`${sql.table(name)} where user_id = ${userId}`, sql.ref(by)];
  await sql`delete from ${rows} and ${age} < (select ${age} from ${rows} order by ${age} desc limit 1 offset ${most - 1})`.execute(
    db,
  );
}
