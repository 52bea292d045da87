import { router } from 'expo-router';

import { SERVER_URL } from '@/api/serverUrl';
import { ActionButton } from '@/components/controls/ActionButton';
import { useFormat } from '@/store/selectors';

import { openSignIn } from '../openSignIn';
import { PlatformButton } from './PlatformButton';

export function SignInOptions() {
  const { t } = useFormat();
  if (!SERVER_URL) return null;
  return (
    <>
      <ActionButton label={t('account.register')} onPress={() => router.navigate('/register')} />
      <PlatformButton />
      <ActionButton look="outline" icon="mail-outline" label={t('account.with.email')} onPress={openSignIn} />
    </>
  );
}
