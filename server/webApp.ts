import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[-.][0-9a-f]{32}\./;

const OWN_CONTENT = ["'self'", 'blob:', 'data:'];

/** What the web build needs beyond helmet's defaults: SQLite's wasm, stored files, and plain HTTP on loopback. */
export const WEB_APP_POLICY = {
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: OWN_CONTENT,
  imgSrc: OWN_CONTENT,
  connectSrc: OWN_CONTENT,
  frameSrc: ["'self'", 'blob:'],
  objectSrc: ['blob:'],
  upgradeInsecureRequests: null,
};

/** Serves the web build. A page that isn't a file is one of the app's routes. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader('Cache-Control', HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send({ code: 'notFound', message: 'There is nothing at this address.' }),
  );
}
