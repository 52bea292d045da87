import type { Db } from '@/db/connection';
import type { Logbook } from '@/db/logbook';
import type { Origin, Transaction } from '@/db/transaction';

let opened: Promise<Logbook> | null = null;

export function setLogbook(logbook: Promise<Logbook> | null) {
  opened = logbook;
}

/** The current user's logbook, once it has opened. */
export const currentLogbook = () => opened ?? Promise.reject(new Error('No logbook is open'));

export const readLog = async <T>(query: (db: Db) => PromiseLike<T>) => (await currentLogbook()).read(query);

export const writeLog = async <T>(work: (tx: Transaction) => PromiseLike<T>, origin?: Origin) =>
  (await currentLogbook()).write(work, origin);
