import { Redirect, router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tryAction } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { PillChip } from '@/components/controls/PillChip';
import { AppText } from '@/components/display/AppText';
import { BrandGradientIcon } from '@/components/display/BrandGradientIcon';
import { EntryRow } from '@/components/lists/EntryRow';
import { SignInOptions } from '@/features/account';
import { pickLanguage } from '@/features/settings';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useStored } from '@/store/appStore';
import { startProfile } from '@/store/profile/profileLifecycle';
import { useFormat, useSettings } from '@/store/selectors';

const PROMISES = [
  { name: 'quick', icon: 'speedometer-outline' },
  { name: 'reminded', icon: 'notifications-outline' },
  { name: 'offline', icon: 'lock-closed-outline' },
] as const;

export function WelcomeScreen() {
  const { t } = useFormat();
  const language = LANGUAGE_NAMES[useSettings().language];
  const hasProfile = useStored((state) => state.account.profileKey !== null);
  const { top, bottom } = useSafeAreaInsets();
  if (hasProfile) return <Redirect href="/" />;

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="grow">
        <View className="items-end px-4 pt-2">
          <PillChip
            icon="language-outline"
            label={language}
            accessibleName={`${t('settings.language')}, ${language}`}
            opensList
            onPress={pickLanguage}
          />
        </View>
        <View className="grow justify-center py-6">
          <View className="gap-1 px-4 pb-5">
            <BrandGradientIcon name="car-sport" size={56} />
            <AppText role="heading" size="hero" weight="heavy">
              {t('app.name')}
            </AppText>
            <AppText tone="muted">{t('welcome.tagline')}</AppText>
          </View>
          {PROMISES.map(({ name, icon }) => (
            <EntryRow key={name} icon={icon} title={t(`welcome.${name}.title`)} detail={t(`welcome.${name}.text`)} />
          ))}
        </View>
        <View className="gap-2 px-4 pb-2">
          <SignInOptions />
          <ActionButton look="outline" label={t('welcome.deviceOnly')} onPress={() => tryAction(startProfile)} />
          <ActionButton look="plain" label={t('privacy.title')} onPress={() => router.push('/privacy')} />
        </View>
      </ScrollView>
    </View>
  );
}
