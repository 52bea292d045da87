import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/components/theme/useScheme';
import { VictoryLine } from '@/libraries/victory';

import { percentUp } from '../chartAxes';
import { PLOT_HEIGHT, type PlotProps } from './plotContract';

// The drawing reaches this far beyond the plot, so that a dot on its edge is whole.
const BLEED = 6;
const LEAST_WIDTH_A_DOT = 10;

export function LinePlot({ points, axis, selectedKey, dashed }: PlotProps & { dashed: boolean }) {
  const { accent } = usePalette();
  const [width, setWidth] = useState(0);
  const data = points.flatMap(({ key, y }, index) => (y === null ? [] : { key, x: index + 0.5, y }));
  const slot = width / points.length;
  const hasRoomForDots = slot >= LEAST_WIDTH_A_DOT || data.length === 1;
  const size = { width: width + 2 * BLEED, height: PLOT_HEIGHT + 2 * BLEED };

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg {...size} style={{ position: 'absolute', left: -BLEED, top: -BLEED }}>
          {data.length > 1 && (
            <VictoryLine
              {...size}
              standalone={false}
              padding={BLEED}
              data={data}
              domain={{ x: [0, points.length], y: [axis.low, axis.high] }}
              style={{ data: { stroke: accent, strokeWidth: 2, ...(dashed && { strokeDasharray: '5,4' }) } }}
            />
          )}
          {data
            .filter(({ key }) => hasRoomForDots || key === selectedKey)
            .map(({ key, x, y }) => (
              <Circle
                key={key}
                cx={BLEED + x * slot}
                cy={BLEED + PLOT_HEIGHT * (1 - percentUp(axis, y) / 100)}
                r={key === selectedKey ? 5 : 3}
                fill={accent}
              />
            ))}
        </Svg>
      )}
    </View>
  );
}
