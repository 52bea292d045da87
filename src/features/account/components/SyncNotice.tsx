import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { NoticeBox } from '@/components/display/NoticeBox';
import { ProgressBar } from '@/components/display/ProgressBar';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

import { openSignIn, retrySync } from '../lazyAccount';

export function SyncNotice() {
  const { t, percent } = useFormat();
  const { holder, signedIn } = useStored((state) => state.account);
  const { progress, failed, overQuota } = useStored((state) => state.sync);

  if (holder && !signedIn)
    return (
      <NoticeBox text={t('account.sessionOver')} actions={[{ label: t('account.signIn'), onPress: openSignIn }]} />
    );
  if (progress !== null) {
    const label = t('sync.progress', { share: percent(progress) });
    return (
      <View className="gap-2 px-4 py-3">
        <AppText aria-hidden size="small" tone="muted">
          {label}
        </AppText>
        <ProgressBar share={progress} label={label} />
      </View>
    );
  }
  if (failed === 0) return null;
  const text = `${t('sync.failed', { count: failed })}. ${t(overQuota ? 'sync.overQuota' : 'sync.kept')}`;
  return <NoticeBox mood="bad" text={text} actions={[{ label: t('sync.retry'), onPress: retrySync }]} />;
}
