import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { lazyComponent } from '@/components/layout/lazyComponent';
import { GroupHeading } from '@/components/lists/GroupHeading';
import { useFormat } from '@/store/selectors';

import type { PlotPoint, PlotProps } from './Plot';

const Plot = lazyComponent(() => import('./Plot').then((module) => module.Plot));

/** `key` is a month or a year; `text` is the exact figure. */
export type ChartPoint = PlotPoint & { key: string; text: string };

const HEIGHT = 150;
const MOST_NAMED_MONTHS = 7;
const MOST_NAMED_YEARS = 6;

/** A plot with its text equivalent: spoken as its name, and shown as a list on request. */
export function Chart({ title, shape, points }: { title: string; shape: PlotProps['shape']; points: ChartPoint[] }) {
  const { t, month, monthName } = useFormat();
  const [width, setWidth] = useState(0);
  const [listed, setListed] = useState(false);
  const isYearly = points[0]?.key.length === 4;
  const nameOf = (key: string) => (isYearly ? key : month(key));
  const ticks =
    isYearly && points.length > MOST_NAMED_YEARS
      ? [points[0], points[points.length - 1]].filter((point) => !!point)
      : points;

  return (
    <View className="pt-3">
      <View
        accessible
        role="img"
        aria-label={[title, ...points.map(({ key, text }) => `${nameOf(key)}: ${text}`)].join('; ')}
        className="mx-4"
      >
        <View
          pointerEvents="none"
          style={{ height: HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <Plot shape={shape} points={points} width={width} height={HEIGHT} />}
        </View>
        <View className="flex-row justify-between pt-1.5">
          {ticks.map(({ key, strong }) => (
            <AppText
              key={key}
              size="tiny"
              weight={strong ? 'heavy' : 'regular'}
              tone={strong ? 'ink' : 'muted'}
              maxFontSizeMultiplier={1.2}
              className={ticks === points ? 'flex-1 text-center' : ''}
            >
              {isYearly ? key : monthName(key, points.length > MOST_NAMED_MONTHS ? 'narrow' : 'short')}
            </AppText>
          ))}
        </View>
      </View>
      {listed && points.map(({ key, text }) => <GroupHeading key={key} title={nameOf(key)} total={text} />)}
      <ActionButton
        look="plain"
        label={t(listed ? 'statistics.hideFigures' : 'statistics.showFigures')}
        onPress={() => setListed(!listed)}
      />
    </View>
  );
}
