import { router } from 'expo-router';
import { View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { LinkRow } from '@/components/lists/LinkRow';
import { AccountCard } from '@/features/account/deferred';
import { usePlanText } from '@/features/premium';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useStored } from '@/store/appStore';
import { useFormat, useSettings } from '@/store/selectors';

import { pickLanguage } from '../pickLanguage';

export function MoreMenuScreen() {
  const { t } = useFormat();
  const { language } = useSettings();
  const hasVehicle = useStored((state) => state.runtime.vehiclesInUse > 0);
  const plan = usePlanText();
  return (
    <Page tab title={t('tab.more')}>
      <ScrollArea>
        <AccountCard />
        <TouchTarget
          onPress={() => router.navigate('/premium')}
          className="mx-4 my-3 flex-row items-center gap-3 rounded-xl bg-accent-tint p-4"
        >
          <View className="flex-1">
            <AppText weight="heavy" tone="accent">
              {t('premium.title')}
            </AppText>
            <AppText size="small" tone="muted">
              {plan.active ? plan.text : t('more.premiumPitch')}
            </AppText>
          </View>
          <AppIcon name="chevron-forward" />
        </TouchTarget>
        <SectionDivider />
        {hasVehicle && (
          <LinkRow icon="document-text-outline" label={t('papers.title')} onPress={() => router.navigate('/papers')} />
        )}
        <LinkRow icon="key-outline" label={t('more.rentals')} onPress={() => router.navigate('/rentals')} />
        <LinkRow icon="map-outline" label={t('more.garages')} onPress={() => router.navigate('/garages')} />
        <LinkRow icon="download-outline" label={t('more.import')} onPress={() => router.navigate('/import')} />
        <LinkRow icon="trash-outline" label={t('deleted.title')} onPress={() => router.navigate('/deleted')} />
        <SectionDivider />
        <LinkRow
          icon="language-outline"
          label={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={pickLanguage}
        />
        <LinkRow icon="settings-outline" label={t('settings.title')} onPress={() => router.navigate('/settings')} />
      </ScrollArea>
    </Page>
  );
}
