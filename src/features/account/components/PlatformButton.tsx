import { useState } from 'react';

import { tryAction } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { deferredCode } from '@/deferred/deferredCode';
import { platformAccount } from '@/lib/account/platformAccount';
import { useFormat } from '@/store/selectors';

export function PlatformButton({ onSignedIn }: { onSignedIn?: () => void }) {
  const { t } = useFormat();
  const [busy, setBusy] = useState(false);
  const account = platformAccount();
  if (!account) return null;

  const signIn = async () => {
    setBusy(true);
    const signedIn = await tryAction(async () => (await deferredCode.load()).signInWithPlatform(account));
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
