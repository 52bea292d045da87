import { useEffect, useRef } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';

import type { EntryForm } from '@/components/form/useEntryForm';

/**
 * Keeps a field at what is suggested for it, until the user types something else. Undefined is not known yet, and
 * `first` is the suggestion that the form opened with. It answers with a function that drops what the user typed.
 */
export function useSuggestedText<Values extends FieldValues>(
  { getValues, set }: EntryForm<Values>,
  name: Path<Values>,
  suggestion: string | undefined,
  first = suggestion,
) {
  const last = useRef(first);
  useEffect(() => {
    if (suggestion === undefined || suggestion === last.current) return;
    if (getValues(name) === last.current) set(name, suggestion as PathValue<Values, Path<Values>>);
    last.current = suggestion;
  }, [getValues, set, name, suggestion]);
  return () => set(name, (last.current ?? '') as PathValue<Values, Path<Values>>);
}
