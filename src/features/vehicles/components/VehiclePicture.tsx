import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { StoredImage } from '@/components/display/StoredImage';
import { CAR_PAINTS } from '@/components/theme/palette';
import { useScheme } from '@/components/theme/useScheme';
import type { VehicleRow } from '@/db/schema';

/** Its photo, or a car in a colour of its own above the end of its plate. */
export function VehiclePicture({
  vehicle: { id, photoId, plate, name },
  small,
}: {
  vehicle: VehicleRow;
  small?: boolean;
}) {
  const paints = CAR_PAINTS[useScheme()];
  const color = paints[parseInt(id.slice(0, 4), 16) % paints.length];
  const letters = [...plate.replace(/[\s-]/g, '')].slice(-4).join('') || [...name].slice(0, 3).join('');
  const drawing = (
    <View aria-hidden className="items-center">
      <AppIcon name="car-sport" size={small ? 26 : 36} style={{ color }} />
      <AppText size="tiny" weight="strong" tone="muted" allowFontScaling={false}>
        {letters.toUpperCase()}
      </AppText>
    </View>
  );
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden rounded-xl bg-accent-tint',
        small ? 'h-[52px] w-[60px]' : 'h-[68px] w-[88px]',
      )}
    >
      {photoId ? <StoredImage file={{ id: photoId }} standIn={drawing} /> : drawing}
    </View>
  );
}
