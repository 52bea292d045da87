import { clsx } from 'clsx';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

type ChipProps = {
  label: string;
  onPress: () => void;
  highlighted?: boolean;
  /** Makes it one of a group of choices. */
  checked?: boolean;
  icon?: GlyphName;
  opensList?: boolean;
  accessibleName?: string;
  className?: string;
};

export function PillChip({
  label,
  onPress,
  checked,
  highlighted = checked,
  icon,
  opensList,
  accessibleName,
  className,
}: ChipProps) {
  const tone = highlighted ? 'accent' : 'ink';
  return (
    <Tap
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      aria-label={accessibleName}
      onPress={() => onPress()}
      className={clsx('min-w-11 max-w-full justify-center', className)}
    >
      <View
        className={clsx(
          'min-h-[2.375rem] flex-row items-center justify-center gap-1 rounded-full border px-3 py-1',
          highlighted ? 'border-accent-tint bg-accent-tint' : 'border-line bg-surface',
        )}
      >
        {icon && <Glyph name={icon} size={16} tone={tone} />}
        <Txt size="small" weight={highlighted ? 'strong' : 'regular'} tone={tone} className="shrink">
          {label}
        </Txt>
        {opensList && <Glyph name="chevron-down" size={14} tone={tone} />}
      </View>
    </Tap>
  );
}

export function ChipWrap({ children, className }: { children: ReactNode; className?: string }) {
  return <View className={clsx('flex-row flex-wrap items-center gap-x-2', className)}>{children}</View>;
}

export type Choice<T> = { value: T; label: string; detail?: string; icon?: GlyphName; destructive?: boolean };

type ChoiceProps<T> = { label: string; options: Choice<T>[]; value: T; onChange: (value: T) => void };

export function ChipChoice<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <PillChip
          key={String(option.value)}
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const ROOM_BEFORE_TAB = 160;

export function TabStrip<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const strip = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - ROOM_BEFORE_TAB), animated: false });
  return (
    <View className="border-b border-line">
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={label} className="flex-row px-2">
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Tap
                key={option.label}
                role="tab"
                aria-selected={selected}
                onLayout={selected ? reveal : undefined}
                onPress={() => onChange(option.value)}
                className="min-w-11 px-2"
              >
                <View
                  className={clsx(
                    'grow justify-center border-b-2 py-2',
                    selected ? 'border-accent' : 'border-transparent',
                  )}
                >
                  <Txt size="small" weight="strong" tone={selected ? 'accent' : 'muted'}>
                    {option.label}
                  </Txt>
                </View>
              </Tap>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
