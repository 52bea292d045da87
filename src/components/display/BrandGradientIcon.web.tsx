import type { TextStyle } from 'react-native';

import { BRAND_GRADIENT } from '../theme/palette';
import { AppIcon, type IconName } from './AppIcon';

const painted = {
  backgroundImage: `linear-gradient(135deg, ${BRAND_GRADIENT.join()})`,
  backgroundClip: 'text',
  color: 'transparent',
};

export function BrandGradientIcon({ name, size }: { name: IconName; size: number }) {
  return <AppIcon name={name} size={size} style={painted as TextStyle} />;
}
