import { useRef, useState } from 'react';

import { withPremiumOffer } from '@/components/actions/tryAction';
import type { ReportProgress } from '@/domain/files/progress';
import { FileFault } from '@/domain/import/faults';
import { LIMITS, megabytes } from '@/domain/records/limits';
import { failureText } from '@/i18n/failureText';
import { progressReporter } from '@/lib/runtime/progressReporter';
import { currentFormat } from '@/store/selectors';

function faultText(error: unknown) {
  const format = currentFormat();
  if (!(error instanceof FileFault)) return failureText(format, error);
  const limit = {
    tooLarge: megabytes(LIMITS.importBytes),
    tooManyRows: LIMITS.importRows,
  }[error.code as string];
  return format.t(`fileFault.${error.code}`, { detail: error.detail, limit: format.number(limit ?? 0) });
}

export type FileTaskMessage = { text: string; failed: boolean };

/** Runs one long job on a file at a time. What it answers, or why it failed, stays on the screen. */
export function useFileTask() {
  const [progress, setProgress] = useState<number | null>(null);
  const [message, setMessage] = useState<FileTaskMessage | null>(null);
  const isRunning = useRef(false);
  const fail = (error: unknown) => setMessage({ text: faultText(error), failed: true });

  async function run(job: (reportProgress: ReportProgress) => Promise<string | void>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setMessage(null);
    setProgress(0);
    await withPremiumOffer(() => job(progressReporter(setProgress))).then(
      (text) => setMessage(text ? { text, failed: false } : null),
      fail,
    );
    isRunning.current = false;
    setProgress(null);
  }
  return { progress, isBusy: progress !== null, message, run, fail };
}

export type FileTask = ReturnType<typeof useFileTask>;
