import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { GlyphDisc, type Mood, TINTS } from './marks';
import { Tap } from './Tap';
import { Txt } from './Txt';

type EmptyProps = { icon: GlyphName; title: string; text?: string; children?: ReactNode };

/** Says what is missing and what to do next. Its children are the buttons for that. */
export function NothingHere({ icon, title, text, children }: EmptyProps) {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <GlyphDisc icon={icon} large />
      <Txt role="heading" size="heading" weight="heavy" className="mt-2 max-w-full text-center">
        {title}
      </Txt>
      {text && (
        <Txt tone="muted" className="max-w-full text-center">
          {text}
        </Txt>
      )}
      <View className="mt-3 gap-2 self-stretch">{children}</View>
    </View>
  );
}

export type NoticeAction = { label: string; onPress: () => void };

type NoticeProps = { text: string; mood?: Mood; icon?: GlyphName; actions?: NoticeAction[]; flush?: boolean };

export function NoticeBox({ text, mood = 'due', icon = 'alert-circle-outline', actions = [], flush }: NoticeProps) {
  return (
    <View
      role={mood === 'bad' ? 'alert' : undefined}
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-4 rounded-xl px-3',
        TINTS[mood],
        !flush && 'mx-4 my-2',
      )}
    >
      <View
        className={clsx('max-w-full grow flex-row gap-2', actions.length > 1 ? 'basis-full pt-2.5' : 'basis-52 py-2.5')}
      >
        <Glyph name={icon} size={18} tone={mood} />
        <Txt size="small" tone={mood} className="flex-1">
          {text}
        </Txt>
      </View>
      {actions.map(({ label, onPress }) => (
        <Tap key={label} onPress={() => onPress()} className="min-w-11 max-w-full justify-center">
          <Txt size="small" weight="heavy" tone={mood}>
            {label}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}
