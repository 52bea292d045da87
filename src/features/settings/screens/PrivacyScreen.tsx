import { View } from 'react-native';

import { Page, ScrollArea } from '@/components/Page';
import { SectionHeading } from '@/components/sections';
import { Txt } from '@/components/Txt';
import { useFormat } from '@/store/selectors';

const TOPICS = ['device', 'account', 'location', 'others', 'rights'] as const;

export function PrivacyScreen() {
  const { t } = useFormat();
  return (
    <Page title={t('privacy.title')}>
      <ScrollArea>
        {TOPICS.map((topic) => (
          <View key={topic}>
            <SectionHeading title={t(`privacy.${topic}.title`)} />
            <Txt tone="muted" className="px-4">
              {t(`privacy.${topic}.text`)}
            </Txt>
          </View>
        ))}
      </ScrollArea>
    </Page>
  );
}
