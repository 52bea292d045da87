import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  useFormState,
} from 'react-hook-form';

import { InputReader } from '@/domain/input/inputReader';
import { dayOf } from '@/domain/measures/calendar';
import { Refusal, type RefusalReason } from '@/domain/records/refusal';
import { inputFaultText } from '@/i18n/failureText';
import { hapticFeedback } from '@/lib/device/haptics';
import { isSaving, setSaving } from '@/store/queries/screenPresence';
import { readsRefreshed } from '@/store/queries/useLog';
import { currentFormat } from '@/store/selectors';

import { withPremiumOffer } from '../actions/tryAction';
import { leaveScreen } from '../layout/leaveScreen';
import { useLeaveGuard } from './useLeaveGuard';
import { type FieldMessage, useSubmission } from './useSubmission';

export type EntryFormOptions<Values extends FieldValues, Entry, Saved> = {
  defaults: Values;
  /** Its result is used only if the reader found no fault. */
  read: (input: InputReader<Values>) => Entry;
  /** Asks the user before saving. It answers with the entry to save, or null to keep editing. */
  confirm?: (entry: Entry, values: Values) => Promise<Entry | null>;
  save: (entry: Entry, values: Values) => Promise<Saved>;
  /** Where to go once it is saved. The default is back. */
  onSaved?: (saved: Saved) => void;
  /** Puts a refusal under the field that it is about; the others show above the button. */
  placeRefusal?: (reason: RefusalReason, values: Values) => FieldMessage<Values> | null;
  /** Turn it off where leaving loses nothing worth a question. */
  guardsLeaving?: boolean;
};

/** A form that is read through an `InputReader`. One that adds or edits a single record uses `useRecordForm`. */
export function useEntryForm<Values extends FieldValues, Entry, Saved>(
  options: EntryFormOptions<Values, Entry, Saved>,
) {
  const { defaults, read, confirm, save, onSaved = leaveScreen, placeRefusal, guardsLeaving = true } = options;
  const form = useForm<Values, unknown, Entry>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver(values) {
      const input = new InputReader(values, dayOf(Date.now()));
      const entry = read(input);
      const errors = [...input.faults].map(([name, fault]) => [
        name,
        { type: fault.code, message: inputFaultText(currentFormat(), fault) },
      ]);
      return errors.length > 0
        ? { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> }
        : { values: entry, errors: {} };
    },
  });
  const { control, getValues, setValue, subscribe, clearErrors } = form;
  const { isDirty } = useFormState({ control });
  const release = useLeaveGuard(guardsLeaving && isDirty);
  const { key } = useRoute();
  useEffect(() => () => setSaving(key, false), [key]);

  async function send(entered: Entry) {
    // The form can still be tapped while it closes.
    if (isSaving(key)) return;
    const entry = confirm ? await confirm(entered, getValues()) : entered;
    if (!entry) return;
    setSaving(key, true);
    const saved = await withPremiumOffer(() => save(entry, getValues())).catch((error: unknown) => {
      setSaving(key, false);
      throw error;
    });
    hapticFeedback('Success');
    release();
    // The screen underneath is then drawn once, with the entry in it.
    await readsRefreshed();
    onSaved(saved);
  }

  return {
    ...useSubmission(form, send, (error) => error instanceof Refusal && placeRefusal?.(error.reason, getValues())),
    // The fields need not know what the form is read into.
    control: control as unknown as Control<Values>,
    getValues,
    subscribe,
    clearErrors,
    /** True from the start of the save until it fails. */
    isSaving: () => isSaving(key),
    /** Lets the screen be left without the question, as after a delete. */
    release,
    set: <Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) =>
      setValue(name, value, { shouldDirty: true }),
  };
}

export type EntryForm<Values extends FieldValues> = ReturnType<typeof useEntryForm<Values, unknown, unknown>>;
