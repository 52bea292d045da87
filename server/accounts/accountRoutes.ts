import type { FastifyPluginAsync, FastifyRequest } from 'fastify';

import { type AccountAction, type AccountRequest, accountRequests } from '@/domain/account/credentials';

import { checked, logFailure } from '../problems';
import { confirmEmail, loginDetailsOf, proposeEmail } from './emailAddress';
import { changePassword } from './passwords';
import { type Services, signInLimits } from './routes';
import { sha256 } from './sessions';

export const accountRoutes: FastifyPluginAsync<Services> = async (app, { db, settings, platforms, eraser }) => {
  function route<Action extends AccountAction>(
    action: Action,
    change: (body: AccountRequest<Action>, request: FastifyRequest) => Promise<void>,
  ) {
    app.post(`/account/${action}`, signInLimits(settings), async (request) => {
      await change(checked(accountRequests[action], request.body) as AccountRequest<Action>, request);
      return loginDetailsOf(db, settings, request.userId);
    });
  }

  app.get('/account', ({ userId }) => loginDetailsOf(db, settings, userId));
  route('email', (body, { userId, ip, headers }) =>
    proposeEmail(db, settings, { userId, ip, language: headers['accept-language'] ?? '' }, body),
  );
  route('confirm', (body, request) => confirmEmail(db, request, body));
  route('password', (body, request) => changePassword(db, request, body));

  app.delete('/account', async ({ userId }) => {
    const user = await db.transaction().execute(async (tx) => {
      await tx
        .insertInto('deleted_users')
        .values({ id_hash: sha256(userId) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return tx.deleteFrom('users').where('id', '=', userId).returning('apple_token').executeTakeFirst();
    });
    await eraser.erase();
    // The erasure stands whether or not Apple can be reached.
    if (user?.apple_token) await platforms.revokeApple(user.apple_token).catch((error) => logFailure('revoke', error));
    return {};
  });
};
