import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppText } from '@/components/display/AppText';
import { APP_LINK, type WidgetCard } from '@/domain/widgets/widgets';

export function CardPreview({ card: { title, figure, note, rows, link } }: { card: WidgetCard }) {
  return (
    <TouchTarget
      onPress={() => router.navigate(link.slice(APP_LINK.length) as Href)}
      className="mx-4 min-h-28 gap-1 rounded-2xl border border-line bg-surface p-4"
    >
      <AppText size="caption" weight="heavy" tone="accent">
        {title}
      </AppText>
      {!!figure && (
        <AppText size="hero" weight="heavy">
          {figure}
        </AppText>
      )}
      {!!note && (
        <AppText size="small" tone="muted">
          {note}
        </AppText>
      )}
      {rows.map((row, index) => (
        <View key={index} className="pt-1">
          <AppText weight="strong">{row.title}</AppText>
          <AppText size="caption" tone={row.tone}>
            {row.detail}
          </AppText>
        </View>
      ))}
    </TouchTarget>
  );
}
