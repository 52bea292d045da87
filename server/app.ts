import Fastify from 'fastify';

import { openServerDb } from './database';
import { garageRoutes } from './garages';
import type { ServerSettings } from './settings';
import { serveWebApp } from './webApp';

export async function buildServer(settings: ServerSettings, webRoot?: string) {
  const db = await openServerDb(settings);
  const app = Fastify();
  app.addHook('onClose', () => db.destroy());
  app.get('/health', async () => ({ ok: true }));
  await app.register(garageRoutes, { db });
  if (webRoot) await serveWebApp(app, webRoot);
  return app;
}
