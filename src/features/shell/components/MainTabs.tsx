import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { Platform, View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { BrandGradientIcon } from '@/components/display/BrandGradientIcon';
import { deferredCode } from '@/deferred/deferredCode';
import { useFormat } from '@/store/selectors';

import { ScreenGuard } from './ScreenGuard';

const StatisticsPrefetcher = deferredCode.onceLoaded((code) => code.StatisticsPrefetcher);

const TABS = [
  { name: 'index', icon: 'home-outline' },
  { name: 'vehicles', icon: 'car-sport-outline' },
  { name: 'reminders', icon: 'notifications-outline' },
  { name: 'statistics', icon: 'bar-chart-outline' },
  { name: 'more', icon: 'ellipsis-horizontal-circle-outline' },
] as const;

type TabButtonProps = { tab: (typeof TABS)[number]; selected: boolean; navigation: BottomTabBarProps['navigation'] };

function TabButton({ tab: { name, icon }, selected, navigation }: TabButtonProps) {
  const { t } = useFormat();
  return (
    <TouchTarget
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      className="min-h-14 min-w-11 grow items-center justify-center py-1.5"
    >
      {selected ? <BrandGradientIcon name={icon} size={24} /> : <AppIcon name={icon} size={24} />}
      <AppText
        size="tiny"
        weight="strong"
        tone={selected ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.2}
        className="min-w-14 text-center tracking-tight"
      >
        {t(`tab.${name}`)}
      </AppText>
    </TouchTarget>
  );
}

function TabRow({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap border-t border-line bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          selected={state.routes[state.index]?.name === tab.name}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

/** On the web a tab that is out of sight would still take the keyboard's focus. */
function TabScene({ name, children }: { name: string; children: ReactNode }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const isDrawn = useDeferredValue(true, false);
  return (
    <View className={isHidden ? 'hidden' : 'flex-1'}>
      <ScreenGuard routeName={name}>
        {children}
        {isDrawn && name !== 'statistics' && <StatisticsPrefetcher />}
      </ScreenGuard>
    </View>
  );
}

export function MainTabs() {
  return (
    <Tabs
      tabBar={(props) => <TabRow {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
