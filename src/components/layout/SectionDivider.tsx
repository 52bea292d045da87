import { View } from 'react-native';

export function SectionDivider() {
  return <View className="h-2 bg-band" />;
}
