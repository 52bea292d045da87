import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { editedRecord } from '@/db/commands/editedRecord';
import type { Transaction } from '@/db/transaction';
import { InputReader } from '@/domain/input/inputReader';
import { dayOf } from '@/domain/measures/calendar';
import { changedFields } from '@/domain/records/changedFields';
import { type RecordInput, type RecordKind, type RecordOf, withDefaults } from '@/domain/records/schemas';

import { type EntryFormOptions, useEntryForm } from './useEntryForm';
import { usePreparedWrite } from './usePreparedWrite';

type Options<K extends RecordKind, Values extends FieldValues, Entry, Saved> = Omit<
  EntryFormOptions<Values, Entry, Saved>,
  'save'
> & {
  kind: K;
  /** The record as it was when the form opened, or null for a new one. */
  saved: RecordOf<K> | null;
  /** `entered` is all that `read` gave, such as options for the command. */
  write: (tx: Transaction, record: RecordOf<K>, entered: Entry, values: Values) => Promise<Saved>;
  /** For an edit that may change other entries: it can try the write out, and answers whether to go on. */
  confirmWrite?: (write: (tx: Transaction) => Promise<unknown>) => Promise<boolean>;
  /** Starts the write before Save is pressed. It must be small, and change nothing but the log. */
  preparesWrite?: boolean;
};

/** A form for one record. An edit writes only the fields that the user changed, on top of the record as it stands then. */
export function useRecordForm<K extends RecordKind, Values extends FieldValues, Entry extends RecordInput<K>, Saved>({
  kind,
  saved,
  write,
  confirmWrite,
  preparesWrite,
  ...options
}: Options<K, Values, Entry, Saved>) {
  const [shownValues] = useState(options.defaults);
  const writeOf = (entered: Entry, values: Values) => async (tx: Transaction) => {
    const changes = () => changedFields(options.read(new InputReader(shownValues, tx.today)), entered);
    const record = saved ? await editedRecord(tx.db, kind, saved, changes()) : withDefaults(kind, entered);
    return write(tx, record, entered, values);
  };
  const { prepareAfterPause, finish } = usePreparedWrite<Saved>();
  const form = useEntryForm<Values, Entry, Saved>({
    confirm:
      confirmWrite && (async (entered, values) => ((await confirmWrite(writeOf(entered, values))) ? entered : null)),
    ...options,
    save: (entered, values) => finish([entered, values], writeOf(entered, values)),
  });

  function draft() {
    const input = new InputReader(form.getValues(), dayOf(Date.now()));
    const entered = options.read(input);
    if (input.faults.size > 0 || form.isSaving()) return null;
    return { input: [entered, input.values], write: writeOf(entered, input.values) };
  }
  useEffect(() => {
    if (preparesWrite) return form.subscribe({ formState: { values: true }, callback: () => prepareAfterPause(draft) });
  });
  return form;
}
