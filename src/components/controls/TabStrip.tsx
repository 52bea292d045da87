import { clsx } from 'clsx';
import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { AppText } from '../display/AppText';
import type { ChoiceProps } from './ChipChoice';
import { TouchTarget } from './TouchTarget';

const ROOM_BEFORE_TAB = 160;

export function TabStrip<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const strip = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - ROOM_BEFORE_TAB), animated: false });
  return (
    <View className="border-b border-line">
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
        <View role="tablist" aria-label={label} className="grow flex-row justify-between px-2.5">
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <TouchTarget
                key={option.label}
                role="tab"
                aria-selected={selected}
                onLayout={selected ? reveal : undefined}
                onPress={() => onChange(option.value)}
                className="min-w-11 px-1.5"
              >
                <View
                  className={clsx(
                    'grow justify-center border-b-2 py-2',
                    selected ? 'border-accent' : 'border-transparent',
                  )}
                >
                  <AppText size="small" weight="strong" className="tracking-tight" tone={selected ? 'accent' : 'muted'}>
                    {option.label}
                  </AppText>
                </View>
              </TouchTarget>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
