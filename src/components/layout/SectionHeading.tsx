import { View } from 'react-native';

import { TouchTarget } from '../controls/TouchTarget';
import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';

export function SectionHeading({ title, onPress }: { title: string; onPress?: () => void }) {
  const heading = (
    <AppText role={onPress ? undefined : 'heading'} size="heading" weight="heavy" className="shrink">
      {title}
    </AppText>
  );
  if (!onPress) return <View className="px-4 pb-2 pt-4">{heading}</View>;
  return (
    <TouchTarget onPress={onPress} className="flex-row items-center justify-between px-4 pb-1 pt-3">
      {heading}
      <AppIcon name="chevron-forward" />
    </TouchTarget>
  );
}
