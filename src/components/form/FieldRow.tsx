import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';

export type FieldFrame = { label: string; hint?: string; below?: ReactNode };

type Props = FieldFrame & { error?: string; errorId?: string; children: ReactNode };

/** The label at the left, or above where text is large; the hint and the error under the value. */
export function FieldRow({ label, hint, error, errorId, below, children }: Props) {
  return (
    <View className={clsx('mx-4 border-b', error ? 'border-bad' : 'border-line web:focus-within:border-accent')}>
      <View className="flex-row flex-wrap items-start gap-x-2 py-1.5">
        <View aria-hidden className="min-h-11 min-w-[6.5rem] max-w-[60%] justify-center">
          <AppText size="small" tone="muted" className="max-w-[9rem]">
            {label}
          </AppText>
        </View>
        <View className="max-w-full grow basis-32">
          {children}
          {!!hint && !error && (
            <AppText size="caption" tone="muted" className="-mt-1.5 pb-0.5">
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
