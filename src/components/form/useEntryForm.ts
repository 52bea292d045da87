import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  useFormState,
} from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { InputReader, keepingUntouched } from '@/domain/input/inputReader';
import { dayOf } from '@/domain/measures/calendar';
import { recordSchemas } from '@/domain/records/kinds';
import { Refusal, type RefusalReason } from '@/domain/records/refusal';
import { failureText, inputFaultText } from '@/i18n/failureText';
import { hapticFeedback } from '@/lib/device/haptics';
import { savingScreens } from '@/store/queries/screenPresence';
import { currentFormat } from '@/store/selectors';

import { withPremiumOffer } from '../actions/tryAction';
import { leaveScreen } from '../layout/leaveScreen';
import { useLeaveGuard } from './useLeaveGuard';

// Most saves are over before a spinner could be seen.
const SPINNER_DELAY_MS = 200;

type FieldMessage<Values> = { name: Path<Values>; message: string; type?: string };

type Options<Values extends FieldValues, Entry, Saved> = {
  defaults: Values;
  /** Its result is used only if the reader found no fault. */
  read: (input: InputReader<Values>) => Entry;
  /** The record being edited. What the user didn't change stays exactly as stored. */
  saved?: object | null;
  save: (entry: Entry, values: Values) => Promise<Saved>;
  /** Where to go once it is saved. The default is back. */
  onSaved?: (saved: Saved) => void;
  /** Puts a refusal under the field that it is about; the others show above the button. */
  placeRefusal?: (reason: RefusalReason, values: Values) => FieldMessage<Values> | null;
  /** Turn it off where leaving loses nothing worth a question. */
  guardsLeaving?: boolean;
};

export function useEntryForm<Values extends FieldValues, Entry, Saved>(options: Options<Values, Entry, Saved>) {
  const { defaults, read, saved: stored, save, onSaved = leaveScreen, placeRefusal, guardsLeaving = true } = options;
  const { control, getValues, setValue, setError, clearErrors, subscribe } = useForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
  });
  const { isDirty } = useFormState({ control });
  const release = useLeaveGuard(guardsLeaving && isDirty);
  const [status, setStatus] = useState({ busy: false, rejected: false, failure: null as string | null });
  const { key } = useRoute();
  const spinner = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    // The schemas load while the user types, not when they save.
    const warmUp = setTimeout(() => recordSchemas.fill.safeParse({}), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(warmUp);
      clearTimeout(spinner.current);
      savingScreens.delete(key);
    };
  }, [key]);

  function reject(messages: FieldMessage<Values>[], failure: string | null = null) {
    messages.forEach(({ name, ...error }, index) => setError(name, error, { shouldFocus: index === 0 }));
    AccessibilityInfo.announceForAccessibility(failure ?? messages[0]?.message ?? '');
    hapticFeedback('Error');
    savingScreens.delete(key);
    clearTimeout(spinner.current);
    setStatus({ busy: false, rejected: true, failure });
  }

  function finish(saved: Saved) {
    hapticFeedback('Success');
    release();
    onSaved(saved);
  }

  function submit() {
    // State would change too late for the second tap of a double tap.
    if (savingScreens.has(key)) return;
    savingScreens.add(key);
    if (status.rejected) clearErrors();
    const values = getValues();
    const today = dayOf(Date.now());
    const input = new InputReader(values, today);
    const entry = stored ? keepingUntouched(stored, read(new InputReader(defaults, today)), read(input)) : read(input);
    const faults = [...input.faults].map(([name, fault]) => ({
      name: name as Path<Values>,
      message: inputFaultText(currentFormat(), fault),
    }));
    if (faults.length > 0) return reject(faults);

    spinner.current = setTimeout(() => setStatus({ busy: true, rejected: false, failure: null }), SPINNER_DELAY_MS);
    void withPremiumOffer(() => save(entry, values)).then(finish, (error: unknown) => {
      const placed = error instanceof Refusal && placeRefusal?.(error.reason, values);
      if (placed) reject([placed]);
      else reject([], failureText(currentFormat(), error));
    });
  }

  return {
    ...status,
    control,
    getValues,
    subscribe,
    submit,
    /** True from the tap on Save until it fails. */
    isSaving: () => savingScreens.has(key),
    /** Lets the screen be left without the question, as after a delete. */
    release,
    set<Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) {
      clearErrors(name);
      setValue(name, value, { shouldDirty: true });
    },
  };
}

export type EntryForm<Values extends FieldValues> = ReturnType<typeof useEntryForm<Values, unknown, unknown>>;
