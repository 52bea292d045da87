import { Redirect, router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/buttons';
import { PillChip } from '@/components/chips';
import { GradientGlyph } from '@/components/GradientGlyph';
import { EntryRow } from '@/components/rows';
import { Txt } from '@/components/Txt';
import { SignInOptions } from '@/features/account';
import { pickLanguage } from '@/features/settings';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { attempt } from '@/providers/attempt';
import { useStored } from '@/store/appStore';
import { useFormat, useSettings } from '@/store/selectors';
import { startProfile } from '@/store/session';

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
            <GradientGlyph name="car-sport" size={56} />
            <Txt role="heading" size="hero" weight="heavy">
              {t('app.name')}
            </Txt>
            <Txt tone="muted">{t('welcome.tagline')}</Txt>
          </View>
          {PROMISES.map(({ name, icon }) => (
            <EntryRow key={name} icon={icon} title={t(`welcome.${name}.title`)} detail={t(`welcome.${name}.text`)} />
          ))}
        </View>
        <View className="gap-2 px-4 pb-2">
          <SignInOptions />
          <ActionButton look="outline" label={t('welcome.deviceOnly')} onPress={() => attempt(startProfile)} />
          <ActionButton look="plain" label={t('privacy.title')} onPress={() => router.push('/privacy')} />
        </View>
      </ScrollView>
    </View>
  );
}
