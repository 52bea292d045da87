import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormat } from '@/store/selectors';

import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { leaveScreen } from './leaveScreen';
import { newScrollDirection, ScrollDirection } from './scrollDirection';

export type PageProps = {
  /** Text, or a control in its place. */
  title: ReactNode;
  /** A tab has a larger title and no way back. */
  tab?: boolean;
  /** At the right of the header. */
  actions?: ReactNode;
  /** Grey behind panels. */
  banded?: boolean;
  children?: ReactNode;
};

export function Page({ title, tab, actions, banded, children }: PageProps) {
  const { t } = useFormat();
  const [scrollDirection] = useState(newScrollDirection);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: tab ? 0 : bottom }}>
      <View className={clsx('min-h-[3.25rem] flex-row items-center border-b border-line pr-1', tab ? 'pl-4' : 'pl-1')}>
        {!tab && <IconButton icon="chevron-back" size={24} label={t('common.back')} onPress={leaveScreen} />}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              size={tab ? 'title' : 'body'}
              weight={tab ? 'heavy' : 'strong'}
              className="grow basis-32 py-1"
            >
              {title}
            </AppText>
          ) : (
            title
          )}
          <View className="max-w-full flex-row items-center">{actions}</View>
        </View>
      </View>
      <View className={clsx('flex-1', banded && 'bg-band')}>
        <ScrollDirection value={scrollDirection}>{children}</ScrollDirection>
      </View>
    </View>
  );
}
