import type { ServerDb } from '../database';
import { Rejection } from '../problems';

const WINDOW_MS = 15 * 60_000;
const ALLOWED = { login: 10, forgot: 3, reset: 5 };

type Action = keyof typeof ALLOWED;

/** Counted in the database before the attempt, so neither many addresses nor many processes give more guesses. */
export async function countAttempt(db: ServerDb, userId: string, action: Action) {
  const now = Date.now();
  await db.deleteFrom('attempts').where('user_id', '=', userId).where('expires_at', '<=', now).execute();
  const { made } = await db
    .insertInto('attempts')
    .values({ user_id: userId, action, made: 1, expires_at: now + WINDOW_MS })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'action']).doUpdateSet((row) => ({ made: row('attempts.made', '+', 1) })),
    )
    .returning('made')
    .executeTakeFirstOrThrow();
  if (made > ALLOWED[action]) throw new Rejection('tooManyAttempts', 'Too many attempts. Try again in 15 minutes.');
}

export const forgetAttempts = (db: ServerDb, userId: string) =>
  db.deleteFrom('attempts').where('user_id', '=', userId).execute();
