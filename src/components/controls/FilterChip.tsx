import { askChoice } from '../overlay/askChoice';
import type { Choice } from './ChipChoice';
import { PillChip } from './PillChip';

type Props<T> = {
  label: string;
  allLabel: string;
  options: Choice<T>[];
  value: T | null;
  onChange: (value: T | null) => void;
};

/** Narrows a list to one option, picked in a sheet. Null is all of them. */
export function FilterChip<T>({ label, allLabel, options, value, onChange }: Props<T>) {
  const shown = options.find((option) => option.value === value)?.label ?? allLabel;
  const pick = async () => {
    const picked = await askChoice<T | null>(label, [{ value: null, label: allLabel }, ...options], { value });
    if (picked) onChange(picked.value);
  };
  return (
    <PillChip
      label={shown}
      accessibleName={`${label}, ${shown}`}
      highlighted={value !== null}
      opensList
      onPress={pick}
    />
  );
}
