import type { Logbook } from '../logbook';
import type { Transaction } from '../transaction';

class Previewed<T> extends Error {
  constructor(readonly answer: T) {
    super('Only a preview');
  }
}

/** Runs a write to see what it would do, and takes it back. */
export const previewWrite = <T>(logbook: Logbook, work: (tx: Transaction) => Promise<T>) =>
  logbook
    .write(async (tx): Promise<T> => {
      throw new Previewed(await work(tx));
    })
    .catch((error: unknown) => {
      if (error instanceof Previewed) return error.answer as T;
      throw error;
    });
