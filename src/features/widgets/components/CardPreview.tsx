import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { Tap } from '@/components/Tap';
import { Txt } from '@/components/Txt';
import { APP_LINK, type WidgetCard } from '@/domain/widgets';

export function CardPreview({ card: { title, figure, note, rows, link } }: { card: WidgetCard }) {
  return (
    <Tap
      onPress={() => router.navigate(link.slice(APP_LINK.length) as Href)}
      className="mx-4 min-h-28 gap-1 rounded-2xl border border-line bg-surface p-4"
    >
      <Txt size="caption" weight="heavy" tone="accent">
        {title}
      </Txt>
      {!!figure && (
        <Txt size="hero" weight="heavy">
          {figure}
        </Txt>
      )}
      {!!note && (
        <Txt size="small" tone="muted">
          {note}
        </Txt>
      )}
      {rows.map((row, index) => (
        <View key={index} className="pt-1">
          <Txt weight="strong">{row.title}</Txt>
          <Txt size="caption" tone={row.tone}>
            {row.detail}
          </Txt>
        </View>
      ))}
    </Tap>
  );
}
