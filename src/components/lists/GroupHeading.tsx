import { View } from 'react-native';

import { AppText } from '../display/AppText';

/** Heads a group of rows, such as a month with its subtotal. */
export function GroupHeading({ title, total }: { title: string; total?: string }) {
  return (
    <View accessible className="mx-4 flex-row flex-wrap justify-between gap-x-3 border-b border-line pb-2 pt-5">
      <AppText size="small" tone="muted">
        {title}
      </AppText>
      <AppText size="small" tone="muted">
        {total}
      </AppText>
    </View>
  );
}
