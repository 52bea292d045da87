import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyPluginAsync } from 'fastify';

import { platformAccounts } from './accounts/platforms';
import { authRoutes, deletionRoute, type Services } from './accounts/routes';
import { openSessions } from './accounts/sessions';
import { openServerDb } from './database';
import { garageRoutes } from './garages';
import { answerProblem } from './problems';
import type { ServerSettings } from './settings';
import { syncRoutes } from './sync/routes';
import { serveWebApp, WEB_APP_POLICY } from './webApp';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
}

const SLOWEST_REQUEST_MS = 10 * 60_000;

const accountApi: FastifyPluginAsync<Services> = async (api, services) => {
  api.addHook('onRequest', async (_, reply) => void reply.header('Cache-Control', 'no-store'));
  await api.register(authRoutes, services);
  await api.register(async (signedIn) => {
    signedIn.decorateRequest('userId', '');
    signedIn.addHook('onRequest', async (request) => {
      request.userId = await services.sessions.userOf(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    });
    await signedIn.register(deletionRoute, services);
    await signedIn.register(syncRoutes, services);
  });
};

export async function buildServer(settings: ServerSettings, webRoot?: string) {
  const db = await openServerDb(settings);
  // There is no request log: addresses and query strings are personal data.
  const app = Fastify({ trustProxy: settings.TRUSTED_PROXIES, requestTimeout: SLOWEST_REQUEST_MS });
  app.addHook('onClose', () => db.destroy());
  app.setErrorHandler(answerProblem);
  await app.register(helmet, { contentSecurityPolicy: { directives: WEB_APP_POLICY } });
  if (settings.CORS_ORIGINS)
    await app.register(cors, { origin: settings.CORS_ORIGINS, methods: ['GET', 'POST', 'DELETE'] });

  app.get('/health', () =>
    db
      .selectFrom('secrets')
      .select('name')
      .execute()
      .then(() => ({ ok: true })),
  );
  await app.register(accountApi, {
    db,
    settings,
    sessions: await openSessions(db),
    platforms: platformAccounts(settings),
  });
  await app.register(garageRoutes, { db });
  if (webRoot) await serveWebApp(app, webRoot);
  return app;
}
