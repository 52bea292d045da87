import { askYesNo } from '@/components/overlay/ask';
import { LinkRow } from '@/components/rows';
import { attempt } from '@/providers/attempt';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';
import { eraseProfile } from '@/store/session';

import { loadActions, openSignIn } from '../entrances';

const signOut = () => attempt(async () => (await loadActions()).confirmSignOut());
const deleteAccount = () => attempt(async () => (await loadActions()).confirmDeletion());

export function AccountRows() {
  const { t } = useFormat();
  const { holder, signedIn } = useStored((state) => state.account);

  async function erase() {
    const question = { title: t('account.erase.title'), text: t('account.erase.text'), yes: t('common.delete') };
    if (await askYesNo({ ...question, destructive: true })) await attempt(eraseProfile);
  }

  if (!holder) return <LinkRow tone="bad" label={t('account.erase.label')} onPress={erase} />;
  return (
    <>
      <LinkRow label={t('account.signOut.label')} onPress={signOut} />
      <LinkRow tone="bad" label={t('account.delete.label')} onPress={signedIn ? deleteAccount : openSignIn} />
    </>
  );
}
