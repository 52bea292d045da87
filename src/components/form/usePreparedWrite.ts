import { dequal } from 'dequal';
import { useEffect, useRef } from 'react';

import type { Transaction } from '@/db/transaction';
import { currentProfile, writeLog } from '@/store/profile/currentProfile';

// Longer than the gap between two digits.
const PAUSE_MS = 300;

type Write<Saved> = (tx: Transaction) => Promise<Saved>;

/** Does a form's write while the user reaches for Save, which then only has to commit it. `input` is all that it depends on. */
export function usePreparedWrite<Saved>() {
  const prepared = useRef<{ input: unknown; commit: () => Promise<Saved> }>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  return {
    prepareAfterPause(next: () => { input: unknown; write: Write<Saved> } | null) {
      const { logbook } = currentProfile();
      clearTimeout(timer.current);
      timer.current = setTimeout(async () => {
        const draft = next();
        prepared.current = draft && { input: draft.input, commit: (await logbook).prepareWrite(draft.write) };
      }, PAUSE_MS);
    },
    finish(input: unknown, write: Write<Saved>) {
      const ready = prepared.current;
      prepared.current = null;
      clearTimeout(timer.current);
      return ready && dequal(ready.input, input) ? ready.commit() : writeLog(write);
    },
  };
}
