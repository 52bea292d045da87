import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';

export type FieldFrame = { label: string; hint?: string; hintWarns?: boolean; below?: ReactNode };

type Props = FieldFrame & { error?: string; errorId?: string; children: ReactNode };

// Such a word would not fit the label's column.
const LONG_WORD = /\S{15}/;

/** The label at the left, or above where it is long or text is large; the hint and the error under the value. */
export function FieldRow({ label, hint, hintWarns, error, errorId, below, children }: Props) {
  const isAbove = LONG_WORD.test(label);
  return (
    <View className={clsx('mx-4 border-b', error ? 'border-bad' : 'border-line web:focus-within:border-accent')}>
      {isAbove && (
        <AppText aria-hidden size="small" tone="muted" className="pt-2">
          {label}
        </AppText>
      )}
      <View className="flex-row flex-wrap items-start gap-x-2 py-1.5">
        <AppText aria-hidden size="small" tone="muted" className="w-[7rem] max-w-full py-3">
          {!isAbove && label}
        </AppText>
        <View className="max-w-full grow basis-32">
          {children}
          {!!hint && !error && (
            <AppText size="caption" tone={hintWarns ? 'due' : 'muted'} className="pb-0.5">
              {hint}
            </AppText>
          )}
        </View>
      </View>
      {!!error && (
        <View id={errorId} role="alert" className="flex-row gap-1.5 pb-2">
          <AppIcon name="alert-circle" size={16} tone="bad" />
          <AppText size="caption" tone="bad" className="flex-1">
            {error}
          </AppText>
        </View>
      )}
      {below}
    </View>
  );
}
