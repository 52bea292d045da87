import { View } from 'react-native';

import { shareAmong } from '@/domain/costs/amounts';
import type { OwnershipPart } from '@/domain/costs/ownership';

// In order of size. The smaller parts share the last one.
const SHADES = [
  'bg-accent',
  'bg-accent opacity-70',
  'bg-accent opacity-45',
  'bg-accent opacity-25',
  'bg-muted opacity-60',
];

/** Only repeats the figures beside it. */
export function PartsBar({ parts }: { parts: OwnershipPart[] }) {
  return (
    <View aria-hidden className="h-2.5 flex-row overflow-hidden rounded-full bg-band">
      {parts.map(({ key, amount }, index) => (
        <View
          key={key}
          className={SHADES[Math.min(index, SHADES.length - 1)]}
          style={{ width: `${100 * shareAmong(parts, amount)}%` }}
        />
      ))}
    </View>
  );
}
