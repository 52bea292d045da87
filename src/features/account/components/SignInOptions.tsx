import { router } from 'expo-router';

import { ActionButton } from '@/components/buttons';
import { useFormat } from '@/store/selectors';
import { SERVER_URL } from '@/store/serverUrl';

import { openSignIn } from '../entrances';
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
