import { useEffect, useRef, useState } from 'react';
import type { FieldErrors, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { failureText } from '@/i18n/failureText';
import { hapticFeedback } from '@/lib/device/haptics';
import { currentFormat } from '@/store/selectors';

// Most saves are over before a spinner could be seen.
const SPINNER_DELAY_MS = 500;

export type FieldMessage<Values> = { name: Path<Values>; message: string; type?: string };

const IDLE = { busy: false, failure: null as string | null };

/** Submits a form once at a time, shows why that failed, and takes the message back when the input changes. */
export function useSubmission<Values extends FieldValues, Entry>(
  { handleSubmit, setError, subscribe, trigger }: UseFormReturn<Values, unknown, Entry>,
  send: (entry: Entry) => Promise<unknown>,
  /** Puts a failure under the field that it is about; the others show above the button. */
  placeFailure?: (error: unknown) => FieldMessage<Values> | null | undefined | false,
) {
  const [status, setStatus] = useState(IDLE);
  const phase = useRef<'editing' | 'sending' | 'refused'>('editing');

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name }) {
          if (phase.current !== 'refused' || !name) return;
          setStatus(IDLE);
          void trigger();
        },
      }),
    [subscribe, trigger],
  );

  function refuse(message = '') {
    phase.current = 'refused';
    AccessibilityInfo.announceForAccessibility(message);
    hapticFeedback('Error');
  }

  async function sendEntry(entry: Entry) {
    const spinner = setTimeout(() => setStatus({ busy: true, failure: null }), SPINNER_DELAY_MS);
    const failure = await send(entry).then(
      () => null,
      (error: unknown) => {
        const placed = placeFailure?.(error);
        const message = placed ? placed.message : failureText(currentFormat(), error);
        if (placed) setError(placed.name, { message, type: placed.type }, { shouldFocus: true });
        refuse(message);
        return placed ? null : message;
      },
    );
    clearTimeout(spinner);
    if (phase.current === 'sending') phase.current = 'editing';
    setStatus(failure ? { busy: false, failure } : IDLE);
  }

  async function submit() {
    if (phase.current === 'sending') return;
    phase.current = 'sending';
    await handleSubmit(sendEntry, (errors: FieldErrors) => refuse(String(Object.values(errors)[0]?.message)))();
  }

  return { ...status, submit };
}
