import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tryWrite } from '@/components/actions/tryAction';
import { IconButton } from '@/components/controls/IconButton';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppText } from '@/components/display/AppText';
import { toggleFavourite } from '@/db/commands/garages';
import type { AnyGarage } from '@/domain/garages/garages';
import { useFormat } from '@/store/selectors';

import { garageName } from '../garageText';
import { ServiceTags } from './ServiceTags';

export function StarButton({ garage, starred }: { garage: AnyGarage; starred: boolean }) {
  const format = useFormat();
  return (
    <IconButton
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'due' : 'muted'}
      label={format.t(starred ? 'garages.unstarNamed' : 'garages.starNamed', { name: garageName(format, garage) })}
      onPress={() => tryWrite((tx) => toggleFavourite(tx, garage, garageName(format, garage)))}
    />
  );
}

/** Its children are the controls at its right. */
type Props = { garage: AnyGarage; detail: string; onPress: () => void; children: ReactNode };

export function GarageCard({ garage, detail, onPress, children }: Props) {
  const format = useFormat();
  return (
    <View className="mx-4 mt-3 flex-row items-start rounded-xl bg-surface">
      <TouchTarget onPress={onPress} className="flex-1 gap-1.5 py-3.5 pl-4">
        <View>
          <AppText weight="strong">{garageName(format, garage)}</AppText>
          {!!detail && (
            <AppText size="caption" tone="muted">
              {detail}
            </AppText>
          )}
        </View>
        <ServiceTags garage={garage} />
      </TouchTarget>
      <View className="flex-row p-1">{children}</View>
    </View>
  );
}
