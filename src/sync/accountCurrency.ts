import type { SignedInRequest } from '@/api/signedIn';
import { SINGLETON_IDS } from '@/domain/records/ids';
import { syncAnswerSchema } from '@/domain/sync/syncProtocol';

import { PAGE_TIMEOUT_MS } from './records';

/** Reads an account's changes, without taking any, as far as its currency. That is mostly among the first. */
export async function accountCurrency(request: SignedInRequest) {
  for (let since = 0; ;) {
    const { records, cursor, latest } = syncAnswerSchema.parse(
      await request({ url: '/sync/pull', params: { since }, timeout: PAGE_TIMEOUT_MS }),
    );
    const found = records.find(({ id }) => id === SINGLETON_IDS.currency);
    if (found?.data) return { code: String(found.data.code), updatedAt: found.updatedAt };
    if (cursor >= latest) return null;
    since = cursor;
  }
}
