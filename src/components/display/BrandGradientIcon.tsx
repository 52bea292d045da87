import MaskedView from '@react-native-masked-view/masked-view';
import { LinearGradient } from 'expo-linear-gradient';

import { BRAND_GRADIENT } from '../theme/palette';
import { AppIcon, type IconName } from './AppIcon';

export function BrandGradientIcon({ name, size }: { name: IconName; size: number }) {
  return (
    <MaskedView maskElement={<AppIcon name={name} size={size} />}>
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={[0, 0]}
        end={[1, 1]}
        style={{ width: size + 2, height: size + 2 }}
      />
    </MaskedView>
  );
}
