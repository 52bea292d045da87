import { View } from 'react-native';

import { SERVER_URL } from '@/api/serverUrl';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

import { openSignIn } from '../openSignIn';
import { retrySync } from '../retrySync';
import { type Summary, syncSummary } from '../syncSummary';
import { StorageNotice } from './StorageNotice';

export function AccountCard() {
  const format = useFormat();
  const { t } = format;
  const { holder, signedIn } = useStored((state) => state.account);
  const status = useStored((state) => state.sync);
  const now = useStored((state) => state.runtime.now);
  if (!SERVER_URL) return null;

  const invitation: Summary = {
    text: t(holder ? 'account.sessionOver' : 'account.invite'),
    icon: 'chevron-forward',
    tone: 'muted',
  };
  const { text, icon, tone } = signedIn ? syncSummary(format, status, now) : invitation;
  return (
    <>
      <TouchTarget
        onPress={signedIn ? retrySync : openSignIn}
        accessibilityHint={signedIn ? t('sync.now') : undefined}
        className="mx-4 mt-3 flex-row items-center gap-3 rounded-xl border border-line p-4"
      >
        <View className="flex-1">
          <AppText weight="heavy">{holder ? (holder.email ?? t('account.unnamed')) : t('account.deviceOnly')}</AppText>
          <AppText size="small" tone="muted">
            {text}
          </AppText>
        </View>
        <AppIcon name={icon} size={signedIn ? 24 : 20} tone={tone} />
      </TouchTarget>
      {!signedIn && <StorageNotice about="mayBeCleared" />}
    </>
  );
}
