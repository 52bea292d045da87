import Svg from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { VictoryLabel } from 'victory-native/lib/components/victory-label';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import { usePalette } from '@/components/theme/useScheme';

export type PlotPoint = { y: number | null; figure: string; strong?: boolean };
export type PlotProps = { shape: 'bars' | 'line'; points: PlotPoint[]; width: number; height: number };

const LABEL_ROOM = 22;
const WIDTH_A_CHARACTER = 7.5;

/** Each point has an equal slot, so the labels under the plot line up with it. */
export function Plot({ shape, points, width, height }: PlotProps) {
  const palette = usePalette();
  const data = points.map((point, x) => ({ ...point, x })).filter(({ y }) => y !== null);
  const values = data.map(({ y }) => y ?? 0);
  const [lowest, highest] = [shape === 'bars' ? 0 : Math.min(...values), Math.max(...values)];
  const slot = width / points.length;
  const figuresFit = points.every(({ figure }) => figure.length * WIDTH_A_CHARACTER <= slot);
  const extremes = [values.indexOf(highest), values.lastIndexOf(lowest)].map((index) => data[index]?.x);

  const frame = {
    ...{ data, width, height, standalone: false },
    padding: { top: LABEL_ROOM, bottom: shape === 'bars' ? 0 : LABEL_ROOM, left: 0, right: 0 },
    domain: { x: [-0.5, points.length - 0.5], y: highest > lowest ? [lowest, highest] : [0, highest || 1] } as Record<
      'x' | 'y',
      [number, number]
    >,
  };
  const labels = data.map(({ x, y, figure }) => (y && (figuresFit || extremes.includes(x)) ? figure : ''));
  // A figure above a dip would lie on the line.
  const isDip = (index: number) =>
    values.length > 1 &&
    [values[index - 1], values[index + 1]].every((beside = Infinity) => beside > (values[index] ?? 0));
  const labelStyle = { fontFamily: 'Inter_600SemiBold, sans-serif', fontSize: 12, fill: palette.muted, padding: 6 };

  return (
    <Svg width={width} height={height}>
      {shape === 'bars' ? (
        <VictoryBar
          {...frame}
          labels={labels}
          barWidth={Math.min(48, slot * 0.76)}
          cornerRadius={{ top: Math.min(6, slot / 4) }}
          style={{
            labels: labelStyle,
            data: { fill: ({ datum }) => ((datum as PlotPoint).strong ? palette.accent : palette['accent-soft']) },
          }}
        />
      ) : (
        <>
          {data.length > 1 && <VictoryLine {...frame} style={{ data: { stroke: palette.accent, strokeWidth: 2 } }} />}
          <VictoryScatter
            {...frame}
            labelComponent={<VictoryLabel dy={({ index }) => (isDip(Number(index)) ? LABEL_ROOM : -6)} />}
            labels={labels}
            size={3}
            style={{ labels: labelStyle, data: { fill: palette.accent } }}
          />
        </>
      )}
    </Svg>
  );
}
