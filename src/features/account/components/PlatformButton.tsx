import { useState } from 'react';

import { ActionButton } from '@/components/buttons';
import { platformAccount } from '@/lib/platformAccount';
import { attempt } from '@/providers/attempt';
import { useFormat } from '@/store/selectors';

import { loadActions } from '../entrances';

export function PlatformButton({ onSignedIn }: { onSignedIn?: () => void }) {
  const { t } = useFormat();
  const [busy, setBusy] = useState(false);
  const account = platformAccount();
  if (!account) return null;

  const signIn = async () => {
    setBusy(true);
    const signedIn = await attempt(async () => (await loadActions()).signInWithPlatform(account));
    setBusy(false);
    if (signedIn) onSignedIn?.();
  };
  const { provider } = account;
  return (
    <ActionButton
      look="outline"
      icon={`logo-${provider}`}
      label={t(`account.with.${provider}`)}
      busy={busy}
      onPress={signIn}
    />
  );
}
