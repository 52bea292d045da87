import { useEffect } from 'react';

import { saveFill } from '@/db/commands/fills';
import { previewWrite } from '@/db/commands/previewWrite';
import type { FillRecord } from '@/domain/records/schemas';
import { currentProfile } from '@/store/profile/currentProfile';

// After the form has been drawn.
const DELAY_MS = 50;

let isRehearsed = false;

/**
 * Most launches have one save, which would also load the rules and prepare some thirty statements. A write that is
 * rolled back does that while the user types.
 */
export function useRehearsedSave(last: FillRecord | undefined) {
  useEffect(() => {
    if (isRehearsed || !last) return;
    const timer = setTimeout(() => void rehearse(last).catch(() => undefined), DELAY_MS);
    return () => clearTimeout(timer);
  }, [last]);
}

async function rehearse(last: FillRecord) {
  isRehearsed = true;
  const odometer = last.odometer && last.odometer + 1000;
  await previewWrite(await currentProfile().logbook, (tx) =>
    saveFill(tx, { ...last, id: tx.newId(), date: tx.today, odometer }),
  );
}
