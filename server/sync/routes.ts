import multipart from '@fastify/multipart';
import type { FastifyError, FastifyPluginAsync, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { checkedFileType } from '@/domain/files/fileType';
import { recordId } from '@/domain/records/fields';
import { LIMITS } from '@/domain/records/limits';
import { pullRequestSchema } from '@/domain/sync/syncProtocol';

import type { Services } from '../accounts/routes';
import { streamContent } from '../files/contents';
import { checked, logFailure, Rejection } from '../problems';
import { purgeDiscarded } from './discarded';
import { storedFile, storeFile } from './files';
import { pullChanges } from './pull';
import { pushChanges } from './push';

const PURGE_EVERY_MS = 3_600_000;

const fileAddress = z.object({ id: recordId });
const uploadSchema = fileAddress.extend({ file: z.instanceof(Buffer) });

async function readUpload(request: FastifyRequest) {
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts())
      parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
  } catch (error) {
    // The parser's own errors have no status, but they are all about the request.
    throw (error as FastifyError).statusCode ? error : new Rejection('invalid', 'The multipart body is malformed.');
  }
  return checked(uploadSchema, Object.fromEntries(parts));
}

export const syncRoutes: FastifyPluginAsync<Services> = async (app, { db, eraser, settings: { QUOTA_MB } }) => {
  await app.register(multipart, { limits: { fileSize: LIMITS.attachmentBytes, files: 1, fields: 4, fieldSize: 1024 } });

  const purge = () =>
    purgeDiscarded(db)
      .then(() => void eraser.erase())
      .catch((error: unknown) => logFailure('purge', error));
  await purge();
  const purging = setInterval(purge, PURGE_EVERY_MS);
  app.addHook('onClose', async () => clearInterval(purging));

  app.post('/sync/push', { bodyLimit: LIMITS.pushBytes }, async ({ userId, body }, reply) => {
    const { answer, erased } = await pushChanges(db, userId, body, QUOTA_MB);
    if (erased) await eraser.erase();
    return reply.type('application/json').send(answer);
  });

  app.get('/sync/pull', async ({ userId, query }, reply) =>
    reply.type('application/json').send(await pullChanges(db, userId, checked(pullRequestSchema, query))),
  );

  app.post('/attachments', async (request) => {
    const { id, file } = await readUpload(request);
    await storeFile(db, request.userId, { id, content: file }, QUOTA_MB);
    return { remotePath: `/attachments/${id}` };
  });

  app.get('/attachments/:id', async ({ userId, params }, reply) => {
    const file = await storedFile(db, userId, checked(fileAddress, params).id);
    return reply
      .type(checkedFileType(file.head))
      .headers({ 'Content-Disposition': 'attachment', 'Content-Length': file.bytes })
      .send(streamContent(db, file));
  });
};
