import type { TokenPair } from '@/domain/account/credentials';

import { secrets } from './secrets';

/** Keyed by profile, so one user's records can never go out under another's tokens. */
export function tokenStorage(profileKey: string) {
  const key = `tokens.${profileKey}`;
  return {
    read: async () => JSON.parse((await secrets.getItem(key)) ?? 'null') as TokenPair | null,
    write: ({ accessToken, refreshToken }: TokenPair) =>
      secrets.setItem(key, JSON.stringify({ accessToken, refreshToken })),
    clear: () => secrets.removeItem(key),
  };
}
