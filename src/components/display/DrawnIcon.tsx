import { View, type ViewStyle } from 'react-native';

import { usePalette } from '../theme/useScheme';
import type { Tone } from './AppText';

/** Outlined boxes on a grid of 20: left, top, width, height, and the radius of the left and the right corners. */
const SHAPES = {
  'fuel-pump': [
    [3, 2, 10, 16, 2, 2],
    [5.5, 4.5, 5, 4.5, 0.5, 0.5],
    [11.7, 7, 5.5, 8, 0, 2.5],
    [1.5, 16.8, 13, 1.2, 0, 0],
  ],
  'parking-sign': [
    [2, 2, 16, 16, 4, 4],
    [7, 5.5, 6.5, 6, 0, 3],
    [7, 5.5, 1.2, 9.5, 0, 0],
  ],
};

export type DrawnIconName = keyof typeof SHAPES;

export const isDrawnIcon = (name: string): name is DrawnIconName => name in SHAPES;

/** What Ionicons lacks, in its weight of line. */
export function DrawnIcon({ name, size, tone }: { name: DrawnIconName; size: number; tone: Tone }) {
  const colour = usePalette()[tone];
  const line = size / 16;
  const styleOf = (shape: number[]): ViewStyle => {
    const [left, top, width = 0, height = 0, start, end] = shape.map((length) => (length * size) / 20);
    return {
      ...{ position: 'absolute', left, top, width, height },
      ...{
        borderTopLeftRadius: start,
        borderBottomLeftRadius: start,
        borderTopRightRadius: end,
        borderBottomRightRadius: end,
      },
      ...(Math.min(width, height) < 2 * line
        ? { backgroundColor: colour }
        : { borderColor: colour, borderWidth: line }),
    };
  };
  return (
    <View aria-hidden style={{ width: size, height: size, margin: 1 }}>
      {SHAPES[name].map((shape, index) => (
        <View key={index} style={styleOf(shape)} />
      ))}
    </View>
  );
}
