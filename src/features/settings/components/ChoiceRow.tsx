import { tryAction } from '@/components/actions/tryAction';
import type { Choice } from '@/components/controls/ChipChoice';
import { LinkRow } from '@/components/lists/LinkRow';
import { askChoice } from '@/components/overlay/askChoice';

type Props<T> = { label: string; options: Choice<T>[]; value: T; onChange: (value: T) => Promise<unknown> };

export function ChoiceRow<T>({ label, options, value, onChange }: Props<T>) {
  const pick = async () => {
    const picked = await askChoice(label, options, { value });
    if (picked && picked.value !== value) await tryAction(() => onChange(picked.value));
  };
  return <LinkRow label={label} value={options.find((option) => option.value === value)?.label} onPress={pick} />;
}
