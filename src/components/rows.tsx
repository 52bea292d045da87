import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useFormat } from '@/store/selectors';

import { GlyphButton } from './buttons';
import { Glyph, type GlyphName } from './Glyph';
import { GlyphDisc } from './marks';
import { Tap } from './Tap';
import { Toggle } from './Toggle';
import { type Tone, Txt } from './Txt';

type LinkProps = { label: string; onPress: () => void; icon?: GlyphName; value?: string; tone?: Tone };

/** A line of More or Settings. */
export function LinkRow({ label, onPress, icon, value, tone = 'ink' }: LinkProps) {
  return (
    <Tap
      onPress={() => onPress()}
      className="mx-4 min-h-[3.75rem] flex-row items-center gap-3 border-b border-line py-3"
    >
      {icon && <Glyph name={icon} size={22} tone={tone === 'ink' ? 'muted' : tone} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Txt weight="strong" tone={tone} className="shrink">
          {label}
        </Txt>
        {value !== undefined && (
          <Txt size="small" tone="muted" className="shrink">
            {value}
          </Txt>
        )}
      </View>
      <Glyph name="chevron-forward" />
    </Tap>
  );
}

type ToggleProps = {
  label: string;
  hint?: string;
  heading?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function ToggleRow({ label, hint, heading, value, onChange }: ToggleProps) {
  return (
    <View className="mx-4 min-h-14 flex-row items-center gap-3 border-b border-line">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="flex-1 justify-center self-stretch py-2"
      >
        {heading ? (
          <Txt weight="heavy">{label}</Txt>
        ) : (
          <Txt size="small" tone="muted">
            {label}
          </Txt>
        )}
        {hint && (
          <Txt size="caption" tone="muted">
            {hint}
          </Txt>
        )}
      </Pressable>
      <Toggle label={label} value={value} onChange={onChange} />
    </View>
  );
}

type EntryProps = {
  title: string;
  detail?: string;
  icon?: GlyphName;
  /** At the right: an amount, or a tag. */
  figure?: ReactNode;
  subFigure?: string;
  /** Below the row's text, such as a tag or a meter. */
  children?: ReactNode;
  onPress?: () => void;
  onMenu?: () => void;
  lined?: boolean;
};

// The figure moves under such a title before the word would break.
const LONG_WORD = /[^\s\d]{13}/;
// A longer one holds a note, which the entry's form shows in full.
const LONGEST_WHOLE_DETAIL = 140;

/** One record in a list. */
export function EntryRow({ title, detail, icon, figure, subFigure, children, onPress, onMenu, lined }: EntryProps) {
  const { t } = useFormat();
  const Body = onPress ? Tap : View;
  return (
    <View className={clsx('mx-4 flex-row items-center', lined && 'border-b border-line')}>
      <Body onPress={onPress && (() => onPress())} className="flex-1 flex-row items-center gap-3 py-2.5">
        {icon && <GlyphDisc icon={icon} />}
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <View className={clsx('max-w-full grow', LONG_WORD.test(title) ? 'basis-44' : 'basis-28')}>
              <Txt weight="strong">{title}</Txt>
              {!!detail && (
                <Txt size="caption" tone="muted" numberOfLines={detail.length > LONGEST_WHOLE_DETAIL ? 3 : undefined}>
                  {detail}
                </Txt>
              )}
            </View>
            <View className="max-w-full items-end">
              {typeof figure === 'string' ? <Txt weight="heavy">{figure}</Txt> : figure}
              {subFigure && (
                <Txt size="caption" weight="strong" tone="accent">
                  {subFigure}
                </Txt>
              )}
            </View>
          </View>
          {children}
        </View>
      </Body>
      {onMenu && (
        <View className="-mr-3">
          <GlyphButton
            icon="ellipsis-vertical"
            size={18}
            tone="muted"
            label={t('common.optionsFor', { name: title })}
            onPress={onMenu}
          />
        </View>
      )}
    </View>
  );
}
