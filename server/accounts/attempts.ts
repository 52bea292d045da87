import { isIPv6 } from 'node:net';

import type { ServerDb } from '../database';
import { keepNewest } from '../keepNewest';
import { Rejection } from '../problems';
import { sha256 } from './sessions';

const WINDOW_MS = 15 * 60_000;
/** From one address. */
const ALLOWED = { login: 10, forgot: 3, reset: 5, mail: 3, confirm: 5 };
/** All the addresses that the owner never signed in from get as many attempts as this many would. */
const STRANGERS = 5;

type Action = keyof typeof ALLOWED;

export type Caller = { userId: string; ip: string };

/** One household has a whole /64 of IPv6 addresses. */
function networkOf(ip: string) {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  return [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail].slice(0, 4).join(':');
}

const addressHash = ({ userId, ip }: Caller) => sha256(`${userId}/${networkOf(ip)}`);

async function count(db: ServerDb, userId: string, action: string, most: number) {
  const { made } = await db
    .insertInto('attempts')
    .values({ user_id: userId, action, made: 1, expires_at: Date.now() + WINDOW_MS })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'action']).doUpdateSet((row) => ({ made: row('attempts.made', '+', 1) })),
    )
    .returning('made')
    .executeTakeFirstOrThrow();
  if (made > most) throw new Rejection('tooManyAttempts', 'Too many attempts. Try again in 15 minutes.');
}

/** Counted in the database before the attempt, so that many processes give no more guesses than one. */
export async function countAttempt(db: ServerDb, caller: Caller, action: Action) {
  const [{ userId }, address_hash] = [caller, addressHash(caller)];
  await db.deleteFrom('attempts').where('user_id', '=', userId).where('expires_at', '<=', Date.now()).execute();
  await count(db, userId, `${action}:${address_hash}`, ALLOWED[action]);
  const isKnown = await db
    .selectFrom('known_addresses')
    .select('seen_at')
    .where((row) => row.and({ user_id: userId, address_hash }))
    .executeTakeFirst();
  if (!isKnown) await count(db, userId, action, ALLOWED[action] * STRANGERS);
}

/** For an address at which the owner has proved who they are. No stranger can use up its attempts. */
export async function rememberAddress(db: ServerDb, caller: Caller) {
  const seen = { seen_at: Date.now() };
  await db
    .insertInto('known_addresses')
    .values({ user_id: caller.userId, address_hash: addressHash(caller), ...seen })
    .onConflict((conflict) => conflict.columns(['user_id', 'address_hash']).doUpdateSet(seen))
    .execute();
  await keepNewest(db, caller.userId, 'known_addresses');
}

export const forgetWrongPasswords = (db: ServerDb, caller: Caller) =>
  db
    .deleteFrom('attempts')
    .where('user_id', '=', caller.userId)
    .where('action', '=', `login:${addressHash(caller)}`)
    .execute();

export const forgetAttempts = (db: ServerDb, userId: string) =>
  db.deleteFrom('attempts').where('user_id', '=', userId).execute();
