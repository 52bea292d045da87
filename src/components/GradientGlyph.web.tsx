import type { TextStyle } from 'react-native';

import { Glyph, type GlyphName } from './Glyph';
import { BRAND_GRADIENT } from './theme/palette';

const painted = {
  backgroundImage: `linear-gradient(135deg, ${BRAND_GRADIENT.join()})`,
  backgroundClip: 'text',
  color: 'transparent',
};

export function GradientGlyph({ name, size }: { name: GlyphName; size: number }) {
  return <Glyph name={name} size={size} style={painted as TextStyle} />;
}
