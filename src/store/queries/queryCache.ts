import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Db } from '@/db/connection';

import { readLog } from '../profile/currentProfile';

export type LogRead<Args, Result> = (db: Db, args: Args) => PromiseLike<Result>;

/** `argsText` is `{ args }` as JSON. */
type Request = { read: LogRead<never, unknown>; argsText: string; revision: number };

const readNumbers = new Map<Request['read'], number>();

function cacheKey({ read, argsText, revision }: Request) {
  if (!readNumbers.has(read)) readNumbers.set(read, readNumbers.size);
  return `${readNumbers.get(read)} ${revision} ${argsText}`;
}

let lastAsked: Promise<unknown> = Promise.resolve();

/** Reads that were asked for together answer together, so that a screen is drawn once, with figures that agree. */
async function answer({ read, argsText }: Request) {
  const { args } = JSON.parse(argsText) as { args: never };
  const asked = readLog((db) => read(db, args)).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: String(error) }),
  );
  lastAsked = asked;
  const result = await asked;
  await lastAsked;
  return result;
}

/** One endpoint for every read of the logbook. An answer holds for one revision. */
export const queryCache = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<string>(),
  keepUnusedDataFor: 10,
  endpoints: (build) => ({
    read: build.query<unknown, Request>({
      serializeQueryArgs: ({ queryArgs }) => cacheKey(queryArgs),
      queryFn: answer,
    }),
  }),
});
