import { View } from 'react-native';

import { StateTag } from '@/components/display/StateTag';
import type { AnyGarage } from '@/domain/garages/garages';
import { useFormat } from '@/store/selectors';

import { serviceNames } from '../garageText';

export function ServiceTags({ garage }: { garage: AnyGarage }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {serviceNames(useFormat(), garage).map((name) => (
        <StateTag key={name} mood="accent" label={name} />
      ))}
    </View>
  );
}
