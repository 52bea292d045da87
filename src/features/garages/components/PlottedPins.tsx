import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { offsetFrom, type Position } from '@/domain/garages/geo';
import { useFormat } from '@/store/selectors';

import { useDistanceUnit } from '../useDistanceUnit';
import { type GarageMapProps, reachAround } from './mapContract';
import { type Pin, PlottedPin } from './PlottedPin';

const PIN_SIZE = 44;
const MOST_ZOOM_STEPS = 4;

/** Garages at their bearing and distance from the centre, north up, without streets. */
export function PlottedPins({ centre, garages, starredIds, device, onPick }: GarageMapProps) {
  const format = useFormat();
  const { t } = format;
  const unit = useDistanceUnit();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(0);
  const reach = reachAround(centre, garages) / 2 ** zoom;
  const radius = Math.max(0, Math.min(width, height) / 2 - 12);

  const boxAt = (position: Position, size: number) => {
    const { east, north } = offsetFrom(centre, position);
    const left = width / 2 + (east / reach) * radius - size / 2;
    const top = height / 2 - (north / reach) * radius - size / 2;
    return { left, top, width: size, height: size };
  };
  const pins: Pin[] = [];
  for (const garage of garages) {
    const box = boxAt(garage, PIN_SIZE);
    if (Math.min(box.left, box.top, width - PIN_SIZE - box.left, height - PIN_SIZE - box.top) < 0) continue;
    const covering = pins.find((pin) => Math.hypot(pin.box.left - box.left, pin.box.top - box.top) < PIN_SIZE * 0.8);
    if (covering) covering.garages.push(garage);
    else pins.push({ box, garages: [garage] });
  }

  return (
    <View
      role="group"
      aria-label={t('garages.map')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      className="flex-1 overflow-hidden bg-accent-tint"
    >
      {[radius, 2 * radius, 3 * radius].map((size, index) => (
        <View key={index} className="absolute rounded-full border border-accent-soft" style={boxAt(centre, size)} />
      ))}
      <View pointerEvents="none" className="absolute items-center justify-center" style={boxAt(centre, 24)}>
        <AppIcon name="add" tone="muted" />
      </View>
      {device && <View className="absolute rounded-full border-2 border-surface bg-good" style={boxAt(device, 16)} />}
      {pins.map((pin) => (
        <PlottedPin key={pin.garages[0].id} {...{ pin, starredIds, onPick }} />
      ))}
      <View pointerEvents="none" className="absolute bottom-3 left-3 max-w-[70%] rounded-md bg-surface px-2 py-1">
        <AppText size="tiny" tone="muted">
          {t('garages.scale', { distance: format.distance(reach / 2, unit) })}
        </AppText>
      </View>
      <View className="absolute bottom-3 right-3 rounded-lg border border-line bg-surface">
        <IconButton
          repeats
          icon="add"
          label={t('garages.zoomIn')}
          disabled={zoom === MOST_ZOOM_STEPS || reach < 600}
          onPress={() => setZoom(zoom + 1)}
        />
        <IconButton
          repeats
          icon="remove"
          label={t('garages.zoomOut')}
          disabled={zoom === -MOST_ZOOM_STEPS}
          onPress={() => setZoom(zoom - 1)}
        />
      </View>
    </View>
  );
}
