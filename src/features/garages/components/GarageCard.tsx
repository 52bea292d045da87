import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GlyphButton } from '@/components/buttons';
import { Tap } from '@/components/Tap';
import { Txt } from '@/components/Txt';
import type { Garage } from '@/domain/garages';
import { attemptWrite } from '@/providers/attempt';
import { useFormat } from '@/store/selectors';

import { garageName } from '../garageText';
import { toggleFavourite } from '../toggleFavourite';
import { ServiceTags } from './ServiceTags';

export function StarButton({ garage, starred }: { garage: Garage; starred: boolean }) {
  const format = useFormat();
  return (
    <GlyphButton
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'due' : 'muted'}
      label={format.t(starred ? 'garages.unstarNamed' : 'garages.starNamed', { name: garageName(format, garage) })}
      onPress={() => attemptWrite((tx) => toggleFavourite(tx, format, garage))}
    />
  );
}

/** Its child is the control at its right. */
type Props = { garage: Garage; detail: string; onPress: () => void; children: ReactNode };

export function GarageCard({ garage, detail, onPress, children }: Props) {
  const format = useFormat();
  return (
    <View className="mx-4 mt-3 flex-row items-start rounded-xl bg-surface">
      <Tap onPress={() => onPress()} className="flex-1 gap-1.5 py-3.5 pl-4">
        <View>
          <Txt weight="strong">{garageName(format, garage)}</Txt>
          {!!detail && (
            <Txt size="caption" tone="muted">
              {detail}
            </Txt>
          )}
        </View>
        <ServiceTags garage={garage} />
      </Tap>
      <View className="p-1">{children}</View>
    </View>
  );
}
