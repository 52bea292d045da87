import { View } from 'react-native';

import { ChipChoice, type ChoiceProps } from '@/components/controls/ChipChoice';
import { AppText } from '@/components/display/AppText';

export function ChipQuestion<T>(props: ChoiceProps<T>) {
  return (
    <View className="mx-4 gap-1 border-b border-line pb-2 pt-3">
      <AppText weight="strong">{props.label}</AppText>
      <ChipChoice {...props} />
    </View>
  );
}
