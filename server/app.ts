import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyPluginAsync } from 'fastify';

import { accountRoutes } from './accounts/accountRoutes';
import { platformAccounts } from './accounts/platforms';
import { authRoutes, type Services } from './accounts/routes';
import { openSessions } from './accounts/sessions';
import { openServerDb } from './database';
import { startEraser } from './files/eraser';
import { garageRoutes } from './garages';
import { healthCheck } from './health';
import { answerProblem, Rejection } from './problems';
import type { ServerSettings } from './settings';
import { syncRoutes } from './sync/routes';
import { serveWebApp, WEB_APP_POLICY } from './webApp';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    sessionId: string;
  }
}

const SLOWEST_REQUEST_MS = 10 * 60_000;

const accountApi: FastifyPluginAsync<Services> = async (api, services) => {
  api.addHook('onRequest', async (_, reply) => void reply.header('Cache-Control', 'no-store'));
  await api.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { after }) =>
      new Rejection('tooManyAttempts', `Too many attempts. Try again in ${after}.`),
  });
  await api.register(authRoutes, services);
  await api.register(async (signedIn) => {
    signedIn.decorateRequest('userId', '');
    signedIn.decorateRequest('sessionId', '');
    signedIn.addHook('onRequest', async (request) => {
      const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
      Object.assign(request, await services.sessions.holderOf(token));
    });
    await signedIn.register(accountRoutes, services);
    await signedIn.register(syncRoutes, services);
  });
};

export async function buildServer(settings: ServerSettings, webRoot?: string) {
  const db = await openServerDb(settings);
  // There is no request log: addresses and query strings are personal data.
  const app = Fastify({ trustProxy: settings.TRUSTED_PROXIES, requestTimeout: SLOWEST_REQUEST_MS });
  const eraser = startEraser(db);
  const health = healthCheck(db, eraser, settings);
  app.addHook('onClose', () => eraser.stop().then(() => db.destroy()));
  app.addHook('onError', async (_request, _reply, error) => health.noteFailure(error));
  app.setErrorHandler(answerProblem);
  await app.register(helmet, { contentSecurityPolicy: { directives: WEB_APP_POLICY } });
  if (settings.CORS_ORIGINS)
    await app.register(cors, { origin: settings.CORS_ORIGINS, methods: ['GET', 'POST', 'DELETE'] });

  app.get('/health', health.check);
  await app.register(accountApi, {
    db,
    settings,
    eraser,
    sessions: await openSessions(db),
    platforms: platformAccounts(db, settings),
  });
  await app.register(garageRoutes, { db });
  if (webRoot) await serveWebApp(app, webRoot);
  return app;
}
