import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Db } from '@/db/connection';

import { readLog } from './openLog';

export type LogRead<Args, Result> = (db: Db, args: Args) => PromiseLike<Result>;
type Request = { read: LogRead<never, unknown>; args: unknown; revision: number };

const readNumbers = new Map<Request['read'], number>();

function cacheKey({ read, args, revision }: Request) {
  if (!readNumbers.has(read)) readNumbers.set(read, readNumbers.size);
  return JSON.stringify([readNumbers.get(read), revision, args]);
}

/** One endpoint for every read of the logbook. An answer holds for one revision. */
export const queryCache = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<string>(),
  keepUnusedDataFor: 10,
  endpoints: (build) => ({
    read: build.query<unknown, Request>({
      serializeQueryArgs: ({ queryArgs }) => cacheKey(queryArgs),
      queryFn: ({ read, args }) =>
        readLog((db) => read(db, args as never)).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: String(error) }),
        ),
    }),
  }),
});
