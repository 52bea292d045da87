import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

type Box = { children: ReactNode; className?: string };

export function Band() {
  return <View className="h-2 bg-band" />;
}

/** Holds the figures that matter most. */
export function TintBox({ children, className }: Box) {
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

export function SectionHeading({ title, onPress }: { title: string; onPress?: () => void }) {
  const heading = (
    <Txt role={onPress ? undefined : 'heading'} size="heading" weight="heavy" className="shrink">
      {title}
    </Txt>
  );
  if (!onPress) return <View className="px-4 pb-2 pt-4">{heading}</View>;
  return (
    <Tap onPress={() => onPress()} className="flex-row items-center justify-between px-4 pb-1 pt-3">
      {heading}
      <Glyph name="chevron-forward" />
    </Tap>
  );
}

/** Heads a group of rows, such as a month with its subtotal. */
export function GroupHeading({ title, total }: { title: string; total?: string }) {
  return (
    <View accessible className="mx-4 flex-row flex-wrap justify-between gap-x-3 border-b border-line pb-2 pt-5">
      <Txt size="small" tone="muted">
        {title}
      </Txt>
      <Txt size="small" tone="muted">
        {total}
      </Txt>
    </View>
  );
}

export function Footnote({ children, className }: Box) {
  return (
    <Txt size="small" tone="muted" className={clsx('px-4 py-2', className)}>
      {children}
    </Txt>
  );
}
