import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { jwtVerify, SignJWT } from 'jose';

import type { TokenPair } from '@/domain/account/credentials';

import type { ServerDb } from '../database';
import { Rejection } from '../problems';

const ACCESS_MS = 15 * 60_000;
const IDLE_SESSION_MS = 365 * 24 * 3_600_000;

type Claims = { sub: string; sid: string; generation: number };

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

export const notSignedIn = () => new Rejection('unauthorized', 'The token is missing, expired or revoked.');

async function signingKey(db: ServerDb) {
  const { value } = await db
    .insertInto('secrets')
    .values({ name: 'signing', value: randomBytes(32).toString('hex') })
    // Keeps, and returns, the key of whichever process was first.
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'signing' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return crypto.subtle.importKey('raw', Buffer.from(value, 'hex'), algorithm, false, ['sign', 'verify']);
}

export async function openSessions(db: ServerDb) {
  const key = await signingKey(db);

  const sign = (claims: object) => new SignJWT({ ...claims }).setProtectedHeader({ alg: 'HS256' }).sign(key);

  // A refresh token has no expiry of its own, so a device that was away for years still hears of a deletion.
  const tokensFor = async (claims: Claims): Promise<TokenPair> => ({
    accessToken: await sign({ ...claims, aud: 'access', exp: Math.floor((Date.now() + ACCESS_MS) / 1000) }),
    refreshToken: await sign({ ...claims, aud: 'refresh' }),
  });

  const claimsOf = (token: string, audience: 'access' | 'refresh') =>
    jwtVerify<Claims>(token, key, { audience, algorithms: ['HS256'], currentDate: new Date(Date.now()) }).then(
      ({ payload: { sub, sid, generation } }) => ({ sub, sid, generation }),
      () => Promise.reject(notSignedIn()),
    );

  async function liveSession({ sub, sid }: Claims) {
    const session = await db
      .selectFrom('sessions')
      .select('generation')
      .where((row) => row.and({ user_id: sub, id: sid }))
      .where('expires_at', '>', Date.now())
      .executeTakeFirst();
    if (session) return session;
    const deleted = await db.selectFrom('deleted_users').selectAll().where('id_hash', '=', sha256(sub)).execute();
    throw deleted.length > 0 ? new Rejection('accountDeleted', 'This account has been deleted.') : notSignedIn();
  }

  const revoke = ({ sub, sid }: Claims) =>
    db.deleteFrom('sessions').where('user_id', '=', sub).where('id', '=', sid).execute();

  return {
    async begin(userId: string) {
      const session = { user_id: userId, id: randomUUID(), generation: 0, expires_at: Date.now() + IDLE_SESSION_MS };
      await db.insertInto('sessions').values(session).execute();
      return tokensFor({ sub: userId, sid: session.id, generation: 0 });
    },

    async holderOf(accessToken: string) {
      const claims = await claimsOf(accessToken, 'access');
      await liveSession(claims);
      return { userId: claims.sub, sessionId: claims.sid };
    },

    /** A token gives the same successor until that one is used, so a lost reply costs nothing. After that it is a replay. */
    async rotate(refreshToken: string) {
      const claims = await claimsOf(refreshToken, 'refresh');
      const generation = claims.generation + 1;
      if (generation < (await liveSession(claims)).generation) {
        await revoke(claims);
        throw notSignedIn();
      }
      await db
        .updateTable('sessions')
        .set({ generation, expires_at: Date.now() + IDLE_SESSION_MS })
        .where((row) => row.and({ user_id: claims.sub, id: claims.sid }))
        .where('generation', '<', generation)
        .execute();
      return { userId: claims.sub, tokens: await tokensFor({ ...claims, generation }) };
    },

    end: async (refreshToken: string) => void (await revoke(await claimsOf(refreshToken, 'refresh'))),
  };
}

export type Sessions = Awaited<ReturnType<typeof openSessions>>;
