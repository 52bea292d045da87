import type { Choice } from '@/components/chips';
import { askChoice } from '@/components/overlay/ask';
import { LinkRow } from '@/components/rows';
import { attempt } from '@/providers/attempt';

type Props<T> = { label: string; options: Choice<T>[]; value: T; onChange: (value: T) => Promise<unknown> };

export function ChoiceRow<T>({ label, options, value, onChange }: Props<T>) {
  const pick = async () => {
    const picked = await askChoice(label, options, { value });
    if (picked && picked.value !== value) await attempt(() => onChange(picked.value));
  };
  return <LinkRow label={label} value={options.find((option) => option.value === value)?.label} onPress={pick} />;
}
