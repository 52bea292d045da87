import type { Db } from '@/db/connection';
import type { Origin, Transaction } from '@/db/transaction';

import type { Profile } from './Profile';

let current: Profile | null = null;

export function setCurrentProfile(profile: Profile | null) {
  current = profile;
}

export function currentProfile() {
  if (!current) throw new Error('No profile is open');
  return current;
}

export const readLog = async <T>(query: (db: Db) => PromiseLike<T>) => (await currentProfile().logbook).read(query);

export const writeLog = async <T>(work: (tx: Transaction) => PromiseLike<T>, origin?: Origin) =>
  (await currentProfile().logbook).write(work, origin);
