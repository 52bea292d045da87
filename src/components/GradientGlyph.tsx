import MaskedView from '@react-native-masked-view/masked-view';
import { LinearGradient } from 'expo-linear-gradient';

import { Glyph, type GlyphName } from './Glyph';
import { BRAND_GRADIENT } from './theme/palette';

export function GradientGlyph({ name, size }: { name: GlyphName; size: number }) {
  return (
    <MaskedView maskElement={<Glyph name={name} size={size} />}>
      <LinearGradient
        colors={BRAND_GRADIENT}
        start={[0, 0]}
        end={[1, 1]}
        style={{ width: size + 2, height: size + 2 }}
      />
    </MaskedView>
  );
}
