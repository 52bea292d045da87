import { clsx } from 'clsx';
import { View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { askChoice } from '@/components/overlay/askChoice';
import type { Garage } from '@/domain/garages/garages';
import { useFormat } from '@/store/selectors';

import { garageName } from '../garageText';
import type { GarageMapProps } from './mapContract';

/** Garages that would cover one another share a pin. */
export type Pin = { box: { left: number; top: number; width: number; height: number }; garages: [Garage, ...Garage[]] };

type Props = Pick<GarageMapProps, 'starredIds' | 'onPick'> & { pin: Pin };

export function PlottedPin({ pin: { box, garages }, starredIds, onPick }: Props) {
  const format = useFormat();
  const starred = garages.some(({ id }) => starredIds.has(id));
  const options = garages.map((garage, value) => ({
    value,
    label: garageName(format, garage),
    detail: garage.address,
  }));

  async function pick() {
    const index = garages.length === 1 ? 0 : (await askChoice(format.t('garages.title'), options))?.value;
    const garage = garages[index ?? -1];
    if (garage) onPick(garage);
  }

  return (
    <TouchTarget
      aria-label={options.map(({ label }) => label).join(', ')}
      onPress={pick}
      className="absolute items-center justify-center rounded-full"
      style={box}
    >
      <View
        className={clsx(
          'h-[32px] w-[32px] items-center justify-center rounded-full border-2 border-surface',
          starred ? 'bg-due' : 'bg-accent',
        )}
      >
        {garages.length === 1 ? (
          <AppIcon name={starred ? 'star' : 'build'} size={14} tone="surface" />
        ) : (
          <AppText size="small" weight="heavy" tone="surface" allowFontScaling={false}>
            {garages.length}
          </AppText>
        )}
      </View>
    </TouchTarget>
  );
}
