import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';

/** A line of a sum. */
export function AmountRow({ label, value, result }: { label: string; value: string; result?: boolean }) {
  return (
    <View
      accessible
      className={clsx('mx-4 flex-row items-center justify-between gap-x-4 py-2', result && 'border-t border-line')}
    >
      <AppText weight={result ? 'strong' : 'regular'} className="flex-1">
        {label}
      </AppText>
      <AppText weight="heavy" className="max-w-[70%]">
        {value}
      </AppText>
    </View>
  );
}
