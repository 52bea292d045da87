import { leaveWithMessage } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { FormPage } from '@/components/form/FormPage';
import { accountRequests } from '@/domain/account/credentials';
import { useFormat } from '@/store/selectors';

import { changeLogin } from '../accountActions';
import { useAuthForm } from '../useAuthForm';
import { AuthIntro } from './AuthIntro';
import { CodeField } from './credentialFields';

export function EmailCodeForm({ email, onRestart }: { email: string; onRestart: () => void }) {
  const { t } = useFormat();
  const form = useAuthForm(accountRequests.confirm, { code: '' }, async (request) => {
    await changeLogin('confirm', request);
    leaveWithMessage(t('account.address.confirmed'));
  });
  return (
    <FormPage form={form} title={t('account.address.title')} submitLabel={t('account.address.confirm')}>
      <AuthIntro text={t('account.address.mailed', { email })} />
      <CodeField control={form.control} name="code" onDone={form.submit} />
      <ActionButton look="plain" label={t('account.reset.restart')} onPress={onRestart} className="m-4" />
    </FormPage>
  );
}
