import { View } from 'react-native';

import { Glyph } from '@/components/Glyph';
import { Tap } from '@/components/Tap';
import { Txt } from '@/components/Txt';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';
import { SERVER_URL } from '@/store/serverUrl';

import { openSignIn, retrySync } from '../entrances';
import { type Summary, syncSummary } from '../syncSummary';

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
    <Tap
      onPress={signedIn ? retrySync : openSignIn}
      accessibilityHint={signedIn ? t('sync.now') : undefined}
      className="mx-4 mt-3 flex-row items-center gap-3 rounded-xl border border-line p-4"
    >
      <View className="flex-1">
        <Txt weight="heavy">{holder ? (holder.email ?? t('account.unnamed')) : t('account.deviceOnly')}</Txt>
        <Txt size="small" tone="muted">
          {text}
        </Txt>
      </View>
      <Glyph name={icon} size={signedIn ? 24 : 20} tone={tone} />
    </Tap>
  );
}
