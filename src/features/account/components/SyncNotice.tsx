import { router } from 'expo-router';
import { View } from 'react-native';

import { SERVER_URL } from '@/api/serverUrl';
import { AppText } from '@/components/display/AppText';
import { NoticeBox } from '@/components/display/NoticeBox';
import { ProgressBar } from '@/components/display/ProgressBar';
import { awaitsConfirmation } from '@/domain/account/credentials';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

import { openSignIn } from '../openSignIn';
import { retrySync } from '../retrySync';
import { DeletedVehicleNotice } from './DeletedVehicleNotice';
import { StorageNotice } from './StorageNotice';

export function SyncNotice() {
  const { t, percent } = useFormat();
  const { holder, signedIn } = useStored((state) => state.account);
  const { progress, failed, overQuota, needNewerServer, needsNewerApp, login } = useStored((state) => state.sync);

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

  const text = `${t('sync.failed', { count: failed })}. ${t(overQuota ? 'sync.overQuota' : 'sync.kept')}`;
  const retry = [{ label: t('sync.retry'), onPress: retrySync }];
  return (
    <>
      <DeletedVehicleNotice />
      <StorageNotice about="nearlyFull" />
      {login && awaitsConfirmation(login) && (
        <NoticeBox
          mood="accent"
          icon="mail-outline"
          text={t('account.address.notice', { email: login.email })}
          actions={[{ label: t('account.address.confirmOrCorrect'), onPress: () => router.navigate('/account/email') }]}
        />
      )}
      {needsNewerApp && <NoticeBox icon="arrow-up-circle-outline" text={t('sync.updateApp')} />}
      {needNewerServer > 0 && (
        <NoticeBox
          icon="server-outline"
          text={t('sync.updateServer', { count: needNewerServer, server: new URL(SERVER_URL).host })}
          actions={retry}
        />
      )}
      {failed > 0 && <NoticeBox mood="bad" text={text} actions={retry} />}
    </>
  );
}
