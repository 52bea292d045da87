import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { type GuardedSpot, onTapGuard } from '@/components/controls/tapGuard';

/** Lies over the spot of the last tap for a moment, and swallows the second half of a double tap. */
export function TapShield() {
  const [spot, setSpot] = useState<GuardedSpot | null>(null);
  useEffect(() => onTapGuard(setSpot), []);
  return (
    spot && (
      <View aria-hidden collapsable={false} onStartShouldSetResponder={() => true} className="absolute" style={spot} />
    )
  );
}
