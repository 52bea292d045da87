import { useRef, useState } from 'react';

import { ARCHIVE_BYTES } from '@/domain/backup/archive';
import { FileFault } from '@/domain/import/faults';
import { LIMITS, megabytes } from '@/domain/limits';
import type { Pace } from '@/domain/pacing';
import { failureText } from '@/i18n/failureText';
import { pacer } from '@/lib/pacer';
import { withPremiumOffer } from '@/providers/attempt';
import { currentFormat } from '@/store/selectors';

function faultText(error: unknown) {
  const format = currentFormat();
  if (!(error instanceof FileFault)) return failureText(format, error);
  const limit = {
    tooLarge: megabytes(LIMITS.importBytes),
    tooManyRows: LIMITS.importRows,
    archiveTooLarge: megabytes(ARCHIVE_BYTES),
  }[error.code as string];
  return format.t(`fileFault.${error.code}`, { detail: error.detail, limit: format.number(limit ?? 0) });
}

export type JobMessage = { text: string; failed: boolean };

/** Runs one long job on a file at a time. What it answers, or why it failed, stays on the screen. */
export function useFileJob() {
  const [progress, setProgress] = useState<number | null>(null);
  const [message, setMessage] = useState<JobMessage | null>(null);
  const isRunning = useRef(false);
  const fail = (error: unknown) => setMessage({ text: faultText(error), failed: true });

  async function run(job: (pace: Pace) => Promise<string | void>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setMessage(null);
    setProgress(0);
    await withPremiumOffer(() => job(pacer(setProgress))).then(
      (text) => setMessage(text ? { text, failed: false } : null),
      fail,
    );
    isRunning.current = false;
    setProgress(null);
  }
  return { progress, isBusy: progress !== null, message, run, fail };
}

export type FileJob = ReturnType<typeof useFileJob>;
