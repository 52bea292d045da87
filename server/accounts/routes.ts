import { randomUUID } from 'node:crypto';

import type { FastifyPluginAsync, FastifyRequest } from 'fastify';

import { type AuthAction, type AuthRequest, authRequests, type SignInAnswer } from '@/domain/account/credentials';

import type { ServerDb } from '../database';
import type { Eraser } from '../files/eraser';
import { checked } from '../problems';
import type { ServerSettings } from '../settings';
import { countAttempt, rememberAddress } from './attempts';
import { mailCode } from './codeMail';
import { checkPassword, createPasswordUser, issueResetCode, passwordUser, replacePassword } from './passwords';
import type { PlatformAccounts } from './platforms';
import type { Sessions } from './sessions';

export type Services = {
  db: ServerDb;
  settings: ServerSettings;
  sessions: Sessions;
  platforms: PlatformAccounts;
  eraser: Eraser;
};

const AUTH_BODY_BYTES = 32 * 1024;

/** For a route that takes a password or a code, or sends mail. */
export const signInLimits = ({ SIGN_INS_A_MINUTE }: ServerSettings) => ({
  bodyLimit: AUTH_BODY_BYTES,
  config: { rateLimit: { max: SIGN_INS_A_MINUTE, timeWindow: 60_000 } },
});

export const authRoutes: FastifyPluginAsync<Services> = async (app, { db, settings, sessions, platforms }) => {
  function route<Action extends AuthAction>(
    action: Action,
    handle: (body: AuthRequest<Action>, request: FastifyRequest) => Promise<object>,
  ) {
    const takesToken = action === 'refresh' || action === 'logout';
    app.post(`/auth/${action}`, takesToken ? { bodyLimit: AUTH_BODY_BYTES } : signInLimits(settings), (request) =>
      handle(checked(authRequests[action], request.body) as AuthRequest<Action>, request),
    );
  }

  async function startSession(userId: string, email: string | null, ip: string): Promise<SignInAnswer> {
    await rememberAddress(db, { userId, ip });
    return { ...(await sessions.begin(userId)), user: { id: userId, email }, serverTime: Date.now() };
  }

  route('register', async (body, { ip }) => startSession(await createPasswordUser(db, body), body.email, ip));
  route('login', async (body, { ip }) => startSession(await checkPassword(db, body, ip), body.email, ip));
  route('reset', async (body, { ip }) => startSession(await replacePassword(db, body, ip), body.email, ip));
  route('refresh', async ({ refreshToken }, { ip }) => {
    const { userId, tokens } = await sessions.rotate(refreshToken);
    await rememberAddress(db, { userId, ip });
    return tokens;
  });
  route('logout', ({ refreshToken }) => sessions.end(refreshToken).then(() => ({})));

  route('platform', async (body, { ip }) => {
    const { login, email, appleToken } = await platforms.identify(body);
    const known = { login, apple_token: appleToken };
    const { id } = await db
      .insertInto('users')
      .values({ id: randomUUID(), ...known })
      .onConflict((conflict) => conflict.column('login').doUpdateSet(known))
      .returning('id')
      .executeTakeFirstOrThrow();
    return startSession(id, email, ip);
  });

  route('forgot', async ({ email }, { headers, ip }) => {
    if (!settings.SMTP_URL) return { mailed: false };
    const user = await passwordUser(db, email);
    // An address that was never confirmed may be someone else's.
    if (user?.email_confirmed_at) {
      await countAttempt(db, { userId: user.id, ip }, 'forgot');
      const code = await issueResetCode(db, user.id);
      await mailCode(settings, { purpose: 'reset', to: email, code, language: headers['accept-language'] ?? '' });
    }
    return { mailed: true };
  });
};
