import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';

import type { RentalFact } from '../rentalText';

/** A fact without a value is left out. */
export function FactRows({ rows }: { rows: RentalFact[] }) {
  return rows.map(
    ([label, value], index) =>
      !!value && (
        <View
          key={index}
          accessible
          className="mx-4 flex-row flex-wrap items-center justify-between gap-x-4 border-t border-line py-2.5"
        >
          <AppText size="small" tone="muted" className="shrink">
            {label}
          </AppText>
          <AppText selectable className="shrink">
            {value}
          </AppText>
        </View>
      ),
  );
}
