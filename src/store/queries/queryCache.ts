import type { Db } from '@/db/connection';
import { LOG_TAGS, type LogTag } from '@/db/tags';
import { createApi, fakeBaseQuery } from '@/libraries/reduxToolkit';

import { currentProfile } from '../profile/currentProfile';

export type LogRead<Args, Result> = (db: Db, args: Args) => PromiseLike<Result>;

/** `argsText` is `{ args }` as JSON. */
export type ReadRequest = { read: LogRead<never, unknown>; argsText: string };

const readNumbers = new Map<ReadRequest['read'], number>();

function cacheKey({ read, argsText }: ReadRequest) {
  if (!readNumbers.has(read)) readNumbers.set(read, readNumbers.size);
  return `${readNumbers.get(read)} ${argsText}`;
}

async function answer({ read, argsText }: ReadRequest) {
  const { args } = JSON.parse(argsText) as { args: never };
  return (await currentProfile().logbook).readWithTags((db) => read(db, args));
}

/** One endpoint for every read of the logbook. An answer holds until a kind of record that it read is written. */
export const queryCache = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: LOG_TAGS,
  keepUnusedDataFor: 600,
  // A read that is under way when a write commits is behind it in the logbook's queue.
  invalidationBehavior: 'immediately',
  endpoints: (build) => ({
    read: build.query<{ data: unknown; tags: LogTag[] }, ReadRequest>({
      serializeQueryArgs: ({ queryArgs }) => cacheKey(queryArgs),
      queryFn: (request) =>
        answer(request).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: String(error) }),
        ),
      providesTags: (result) => result?.tags ?? LOG_TAGS,
    }),
  }),
});
