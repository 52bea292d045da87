import { notSignedIn } from '../accounts/sessions';
import type { ServerDb } from '../database';
import { answerText, checkNotBehind, LEDGER_COLUMNS } from './ledger';

const PAGE = { records: 5000, bytes: 3 * 1024 * 1024 };

export async function pullChanges(db: ServerDb, userId: string, seen: { since: number; checkpoint?: string | null }) {
  const ledger = await db
    .selectFrom('users')
    .select(LEDGER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notSignedIn);
  await checkNotBehind(db, ledger, seen);
  const { since } = seen;
  // A record that changes between these queries moves past `ledger.seq`, into a later pull.
  const changesUpTo = (seq: number) =>
    db
      .selectFrom('records')
      .where('user_id', '=', userId)
      .where('seq', '>', since)
      .where('seq', '<=', seq)
      .orderBy('seq');

  const sizes = await changesUpTo(ledger.seq).select(['seq', 'bytes']).limit(PAGE.records).execute();
  let total = 0;
  const last = sizes.find(({ bytes }, index) => (total += bytes) >= PAGE.bytes || index === PAGE.records - 1);
  const cursor = last?.seq ?? ledger.seq;
  const rows = await changesUpTo(cursor).select('envelope').execute();
  return answerText(
    ledger,
    { since, cursor },
    rows.map(({ envelope }) => envelope),
  );
}
