import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export type BoxProps = { children: ReactNode; className?: string };

/** Holds the figures that matter most. */
export function TintBox({ children, className }: BoxProps) {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2 rounded-xl bg-accent-tint px-4 py-3',
        className,
      )}
    >
      {children}
    </View>
  );
}
