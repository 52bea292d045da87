import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormat } from '@/store/selectors';

import { ActionButton, GlyphButton } from './buttons';
import { leaveScreen } from './goBack';
import { NothingHere } from './messages';
import { Txt } from './Txt';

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
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: tab ? 0 : bottom }}>
      <View className={clsx('min-h-[3.25rem] flex-row items-center border-b border-line pr-1', tab ? 'pl-4' : 'pl-1')}>
        {!tab && <GlyphButton icon="chevron-back" size={24} label={t('common.back')} onPress={leaveScreen} />}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          {typeof title === 'string' ? (
            <Txt
              role="heading"
              size={tab ? 'title' : 'body'}
              weight={tab ? 'heavy' : 'strong'}
              className="grow basis-32 py-1"
            >
              {title}
            </Txt>
          ) : (
            title
          )}
          <View className="max-w-full flex-row items-center">{actions}</View>
        </View>
      </View>
      <View className={clsx('flex-1', banded && 'bg-band')}>{children}</View>
    </View>
  );
}

/** Leaves room at its end for a floating pill. */
export function ScrollArea({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="pb-24">
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main action, under what scrolls. */
export function PageFooter({ children }: { children: ReactNode }) {
  return <View className="gap-2 border-t border-line bg-surface px-4 py-3">{children}</View>;
}

/** For a screen whose record is still loading (undefined) or doesn't exist (null). */
export function MissingPage({ record }: { record: null | undefined }) {
  const { t } = useFormat();
  return (
    <Page title={null}>
      {record === null && (
        <NothingHere icon="help-circle-outline" title={t('missing.title')} text={t('missing.text')}>
          <ActionButton look="tint" label={t('missing.leave')} onPress={leaveScreen} />
        </NothingHere>
      )}
    </Page>
  );
}
