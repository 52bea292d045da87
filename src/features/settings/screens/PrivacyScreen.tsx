import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionHeading } from '@/components/layout/SectionHeading';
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
            <AppText tone="muted" className="px-4">
              {t(`privacy.${topic}.text`)}
            </AppText>
          </View>
        ))}
      </ScrollArea>
    </Page>
  );
}
