import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

type EmptyProps = { icon: IconName; title: string; text?: string; children?: ReactNode };

/** Says what is missing and what to do next. Its children are the buttons for that. */
export function EmptyState({ icon, title, text, children }: EmptyProps) {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <IconCircle icon={icon} large />
      <AppText role="heading" size="heading" weight="heavy" className="mt-2 max-w-full text-center">
        {title}
      </AppText>
      {text && (
        <AppText tone="muted" className="max-w-full text-center">
          {text}
        </AppText>
      )}
      <View className="mt-3 gap-2 self-stretch">{children}</View>
    </View>
  );
}
