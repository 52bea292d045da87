import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { GroupHeading } from '@/components/lists/GroupHeading';
import { yearOf } from '@/domain/measures/calendar';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import { nearestPoint, percentUp, timeTicksOf, valueAxisOf } from '../chartAxes';
import { BarPlot } from './BarPlot';
import { LazyLinePlot } from './LazyLinePlot';
import { type ChartPoint, expectedSpan, PLOT_HEIGHT } from './plotContract';

const TICK_TEXT = { size: 'tiny', tone: 'muted', maxFontSizeMultiplier: 1.2 } as const;

type Props = {
  title: string;
  /** What the axis counts. */
  unit: string;
  shape: 'bars' | 'line' | 'projection';
  points: ChartPoint[];
};

/** A plot between its axes. A touch shows a value; all of them are spoken as its name, and listed on request. */
export function Chart({ title, unit, shape, points }: Props) {
  const { t, month, monthName, number } = useFormat();
  const width = useRef(1);
  const [touchedKey, setTouchedKey] = useState<string>();
  const [listed, setListed] = useState(false);

  const valued = points.filter(({ y }) => y !== null);
  const selected = valued.find(({ key }) => key === touchedKey) ?? (shape === 'bars' ? undefined : valued.at(-1));
  const axis = valueAxisOf(
    valued.flatMap((point) => [point.y ?? 0, ...(point.expected ? expectedSpan(point) : [])]),
    shape === 'bars',
  );
  const plot = { points, axis, selectedKey: selected?.key };
  const tickHeight = PLOT_HEIGHT / (axis.ticks.length - 1);
  const nameOf = (key: string, style?: 'short') => (key.includes('-') ? month(key, style) : key);
  const describe = ({ key, text }: ChartPoint) => `${nameOf(key)}: ${text}`;
  const select = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchedKey(points[nearestPoint(points, nativeEvent.locationX / width.current) ?? 0]?.key);

  return (
    <View className="pt-3">
      <View className="mx-4 flex-row justify-between gap-x-3">
        <AppText size="caption" tone="muted">
          {unit}
        </AppText>
        <AppText size="caption" weight="strong" className="flex-1 text-right">
          {selected && joinDetails(nameOf(selected.key, 'short'), selected.text)}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={[title, ...valued.map(describe)].join('; ')}
        className="mx-4 flex-row gap-2 pb-7 pt-5"
      >
        <View pointerEvents="none" className="items-end justify-center" style={{ height: PLOT_HEIGHT }}>
          {[...axis.ticks].reverse().map((tick) => (
            <View key={tick} className="justify-center" style={{ height: tickHeight }}>
              <AppText {...TICK_TEXT}>{number(tick, axis.decimals)}</AppText>
            </View>
          ))}
        </View>
        <View
          pointerEvents="box-only"
          className="flex-1"
          style={{ height: PLOT_HEIGHT }}
          onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={select}
        >
          {axis.ticks.map((tick) => (
            <View
              key={tick}
              className={clsx('absolute inset-x-0 h-px', tick === 0 && axis.low < 0 ? 'bg-muted' : 'bg-line')}
              style={{ bottom: `${percentUp(axis, tick)}%` }}
            />
          ))}
          {shape === 'bars' ? <BarPlot {...plot} /> : <LazyLinePlot {...plot} dashed={shape === 'projection'} />}
          {timeTicksOf(points.map(({ key }) => key)).map(({ index, key, style }) => (
            <View
              key={key}
              className="absolute top-full -ml-5 mt-2 w-10 items-center"
              style={{ left: `${(100 * (index + 0.5)) / points.length}%` }}
            >
              <AppText {...TICK_TEXT}>{style === 'year' ? yearOf(key) : monthName(key, style)}</AppText>
            </View>
          ))}
        </View>
      </View>
      {listed && valued.map(({ key, text }) => <GroupHeading key={key} title={nameOf(key)} total={text} />)}
      <ActionButton
        look="plain"
        label={t(listed ? 'statistics.hideFigures' : 'statistics.showFigures')}
        onPress={() => setListed(!listed)}
      />
    </View>
  );
}
