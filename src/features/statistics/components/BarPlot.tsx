import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';

import { percentUp } from '../chartAxes';
import { expectedSpan, type PlotProps } from './plotContract';

const MOST_BARS_WITH_FIGURES = 6;
const MOST_CHARACTERS_ACROSS = 36;

/** Plain views, so that Statistics draws its bars in its first frame, without a chart library. */
export function BarPlot({ points, axis, selectedKey }: PlotProps) {
  const between = (from: number, to: number) => ({
    bottom: `${percentUp(axis, Math.min(from, to))}%` as const,
    height: `${Math.abs(percentUp(axis, to) - percentUp(axis, from))}%` as const,
  });
  const figuresFit =
    points.length <= MOST_BARS_WITH_FIGURES &&
    points.every(({ figure = '' }) => figure.length * points.length <= MOST_CHARACTERS_ACROSS);

  return (
    <View className="flex-1 flex-row">
      {points.map((point) => {
        const { key, y, figure, expected } = point;
        const isFaint = selectedKey ? key !== selectedKey : point.faint;
        return (
          <View key={key} className="flex-1 items-center">
            {!!y && (
              <View
                style={between(0, y)}
                className={clsx(
                  'absolute min-h-px w-2/3 max-w-10',
                  isFaint ? 'bg-accent-soft' : 'bg-accent',
                  y < 0 ? 'rounded-b' : !expected && 'rounded-t',
                )}
              />
            )}
            {!!expected && (
              <View
                style={between(...expectedSpan(point))}
                className="absolute w-2/3 max-w-10 rounded-sm border border-dashed border-accent bg-accent-tint"
              />
            )}
            {!!y && figuresFit && (
              <View
                className="absolute mb-0.5 bg-surface px-0.5"
                style={{ bottom: `${percentUp(axis, Math.max(0, y))}%` }}
              >
                <AppText size="tiny" weight="strong" tone="muted" maxFontSizeMultiplier={1.2} numberOfLines={1}>
                  {figure}
                </AppText>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
