import { randomUUID } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';

import { type AuthAction, type AuthRequest, authRequests, type SignInAnswer } from '@/domain/account/credentials';

import { scrubDeleted, type ServerDb } from '../database';
import { checked, logFailure, Rejection } from '../problems';
import type { ServerSettings } from '../settings';
import { countAttempt } from './attempts';
import { checkPassword, createPasswordUser, issueResetCode, passwordUser, replacePassword } from './passwords';
import type { PlatformAccounts } from './platforms';
import { mailResetCode } from './resetMail';
import { type Sessions, sha256 } from './sessions';

export type Services = { db: ServerDb; settings: ServerSettings; sessions: Sessions; platforms: PlatformAccounts };

const AUTH_BODY_BYTES = 32 * 1024;

export const authRoutes: FastifyPluginAsync<Services> = async (app, { db, settings, sessions, platforms }) => {
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { after }) =>
      new Rejection('tooManyAttempts', `Too many attempts. Try again in ${after}.`),
  });

  function route<Action extends AuthAction>(
    action: Action,
    handle: (body: AuthRequest<Action>, request: FastifyRequest) => Promise<object>,
  ) {
    const takesToken = action === 'refresh' || action === 'logout';
    const config = { rateLimit: !takesToken && { max: settings.SIGN_INS_A_MINUTE, timeWindow: 60_000 } };
    app.post(`/auth/${action}`, { bodyLimit: AUTH_BODY_BYTES, config }, (request) =>
      handle(checked(authRequests[action], request.body) as AuthRequest<Action>, request),
    );
  }

  const startSession = async (id: string, email: string | null): Promise<SignInAnswer> => ({
    ...(await sessions.begin(id)),
    user: { id, email },
  });

  route('register', async (body) => startSession(await createPasswordUser(db, body), body.email));
  route('login', async (body) => startSession(await checkPassword(db, body), body.email));
  route('reset', async (body) => startSession(await replacePassword(db, body), body.email));
  route('refresh', ({ refreshToken }) => sessions.rotate(refreshToken));
  route('logout', ({ refreshToken }) => sessions.end(refreshToken).then(() => ({})));

  route('platform', async (body) => {
    const { login, email, appleToken } = await platforms.identify(body);
    const known = { login, apple_token: appleToken };
    const { id } = await db
      .insertInto('users')
      .values({ id: randomUUID(), ...known })
      .onConflict((conflict) => conflict.column('login').doUpdateSet(known))
      .returning('id')
      .executeTakeFirstOrThrow();
    return startSession(id, email);
  });

  route('forgot', async ({ email }, { headers }) => {
    if (!settings.SMTP_URL) return { mailed: false };
    const user = await passwordUser(db, email);
    if (user) {
      await countAttempt(db, user.id, 'forgot');
      const code = await issueResetCode(db, user.id);
      await mailResetCode(settings, { to: email, code, language: headers['accept-language'] ?? '' });
    }
    return { mailed: true };
  });
};

export const deletionRoute: FastifyPluginAsync<Services> = async (app, { db, platforms }) => {
  app.delete('/account', async ({ userId }) => {
    const user = await db.transaction().execute(async (tx) => {
      await tx
        .insertInto('deleted_users')
        .values({ id_hash: sha256(userId) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return tx.deleteFrom('users').where('id', '=', userId).returning('apple_token').executeTakeFirst();
    });
    await scrubDeleted(db);
    // The erasure stands whether or not Apple can be reached.
    if (user?.apple_token) await platforms.revokeApple(user.apple_token).catch((error) => logFailure('revoke', error));
    return {};
  });
};
