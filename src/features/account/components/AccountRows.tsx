import { router } from 'expo-router';

import { tryAction } from '@/components/actions/tryAction';
import { LinkRow } from '@/components/lists/LinkRow';
import { askYesNo } from '@/components/overlay/askYesNo';
import { useStored } from '@/store/appStore';
import { eraseProfile } from '@/store/profile/profileLifecycle';
import { useFormat } from '@/store/selectors';

import { confirmDeletion, confirmSignOut } from '../accountActions';
import { openSignIn } from '../openSignIn';

const signOut = () => tryAction(confirmSignOut);
const deleteAccount = () => tryAction(confirmDeletion);

export function AccountRows() {
  const { t } = useFormat();
  const { holder, signedIn } = useStored((state) => state.account);

  const email = useStored((state) => state.sync.login?.email);

  async function erase() {
    const question = { title: t('account.erase.title'), text: t('account.erase.text'), yes: t('common.delete') };
    if (await askYesNo({ ...question, destructive: true })) await tryAction(eraseProfile);
  }

  if (!holder) return <LinkRow tone="bad" label={t('account.erase.label')} onPress={erase} />;
  return (
    <>
      {!!email && (
        <>
          <LinkRow label={t('account.address.title')} value={email} onPress={() => router.navigate('/account/email')} />
          <LinkRow label={t('account.newPassword.title')} onPress={() => router.navigate('/account/password')} />
        </>
      )}
      <LinkRow label={t('account.signOut.label')} onPress={signOut} />
      <LinkRow tone="bad" label={t('account.delete.label')} onPress={signedIn ? deleteAccount : openSignIn} />
    </>
  );
}
