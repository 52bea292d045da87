import { useEffect, useRef } from 'react';
import type { Path } from 'react-hook-form';

import type { EntryForm } from '@/components/form/useEntryForm';

/**
 * Keeps fields at what `propose` gives while the rest of the form changes. A field that the user has typed over is
 * left alone, and is handed to `propose` as their own.
 */
export function usePrefill<Values extends Record<string, string>>(
  { subscribe, getValues, set }: EntryForm<Values>,
  propose: (values: Values, own: Partial<Values>) => Partial<Values>,
) {
  const filled = useRef<Partial<Values>>(null);
  useEffect(() => {
    const last = (filled.current ??= propose(getValues(), {}));
    function follow() {
      const values = getValues();
      const ownNames = Object.keys(last).filter((name) => values[name] !== last[name]);
      const own = Object.fromEntries(ownNames.map((name) => [name, values[name]])) as Partial<Values>;
      // Each `set` leads here again, so one field is filled in at a time.
      const [name, value] =
        Object.entries(propose(values, own)).find(([each, next]) => !(each in own) && next !== values[each]) ?? [];
      if (!name) return;
      Object.assign(last, { [name]: value });
      set(name as Path<Values>, value);
    }
    return subscribe({ formState: { values: true }, callback: follow });
  }, [subscribe, getValues, set, propose]);
}
