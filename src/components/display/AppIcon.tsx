import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { clsx } from 'clsx';
import { Text, type TextStyle } from 'react-native';

import { TEXT_TONES, type Tone } from './AppText';
import { DrawnIcon, type DrawnIconName, isDrawnIcon } from './DrawnIcon';

export type IconName = keyof typeof glyphs | DrawnIconName;

type Props = { name: IconName; size?: number; tone?: Tone; style?: TextStyle };

/** An Ionicon, hidden from screen readers: the control around it carries the name. The font is loaded once, at the root. */
export function AppIcon({ name, size = 20, tone = 'muted', style }: Props) {
  if (isDrawnIcon(name)) return <DrawnIcon name={name} size={size} tone={tone} />;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={clsx('select-none overflow-hidden text-center', TEXT_TONES[tone])}
      // Not an array: NativeWind pushes the classes into it, and a memoised one then keeps the old tone.
      style={{ fontFamily: 'ionicons', fontSize: size, lineHeight: size + 2, width: size + 2, ...style }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
