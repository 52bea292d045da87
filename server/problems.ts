import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { LIMITS, megabytes } from '@/domain/records/limits';
import { Refusal } from '@/domain/records/refusal';
import type { Problem, ProblemCode } from '@/domain/sync/syncProtocol';

const STATUSES: Record<ProblemCode, number> = {
  invalid: 400,
  wrongCode: 400,
  providerOff: 400,
  wrongCredentials: 401,
  identityRefused: 401,
  unauthorized: 401,
  wrongPassword: 403,
  notFound: 404,
  emailTaken: 409,
  serverBehind: 409,
  accountDeleted: 410,
  tooLarge: 413,
  quotaExceeded: 413,
  tooManyAttempts: 429,
  storageFull: 503,
  unavailable: 503,
};

/** Ends a request with a named cause, and rolls its transaction back. */
export class Rejection extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly ids?: string[],
  ) {
    super(message);
  }
}

// SQLite's codes for a full disk and for a write past a quota, and PostgreSQL's.
const DISK_FULL_CODES = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', '53100'];

export const isDiskFull = (error: unknown) => DISK_FULL_CODES.includes((error as NodeJS.ErrnoException).code ?? '');

export const storageFull = () => new Rejection('storageFull', "The server's disk is full.");

const ISSUES_NAMED = 5;

export const describeIssues = ({ issues }: z.core.$ZodError) =>
  issues
    .slice(0, ISSUES_NAMED)
    .map(({ path, message, code }) => `${path.join('.') || 'body'}: ${message} (${code})`)
    .join('; ');

export function checked<Schema extends z.core.$ZodType>(schema: Schema, input: unknown) {
  const parsed = z.safeParse(schema, input);
  if (!parsed.success) throw new Rejection('invalid', describeIssues(parsed.error));
  return parsed.data;
}

/** Leaves the message out, since a driver's may quote an address or a record. */
export function logFailure(during: string, error: unknown) {
  const { name, code, stack = '' } = error as NodeJS.ErrnoException;
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  console.error(JSON.stringify({ time: new Date(), during, name, code, frames: frames.map((line) => line.trim()) }));
}

function problemOf(error: FastifyError, request: FastifyRequest): Problem {
  if (error instanceof Rejection) return { code: error.code, message: error.message, ids: error.ids };
  if (error instanceof Refusal) return { code: 'invalid', message: 'A file must be a JPEG, a PNG or a PDF.' };
  if (error.code === 'FST_REQ_FILE_TOO_LARGE')
    return { code: 'tooLarge', message: `A file can be ${megabytes(LIMITS.attachmentBytes)} MB at most.` };
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return { code: 'tooLarge', message: `The body can be ${request.routeOptions.bodyLimit} bytes at most.` };
  if (error.statusCode && error.statusCode < 500) return { code: 'invalid', message: error.message };
  logFailure(`${request.method} ${request.routeOptions.url}`, error);
  return { code: 'unavailable', message: 'The server could not do this. Try again later.' };
}

export function answerProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const problem = problemOf(isDiskFull(error) ? storageFull() : error, request);
  return reply.code(STATUSES[problem.code]).type('application/json').send(problem);
}
