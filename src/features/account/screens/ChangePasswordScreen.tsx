import { leaveWithMessage } from '@/components/actions/tryAction';
import { FormPage } from '@/components/form/FormPage';
import { accountRequests } from '@/domain/account/credentials';
import { useFormat } from '@/store/selectors';

import { changeLogin } from '../accountActions';
import { AuthIntro } from '../components/AuthIntro';
import { PasswordField } from '../components/credentialFields';
import { useAuthForm } from '../useAuthForm';

export function ChangePasswordScreen() {
  const { t } = useFormat();
  const form = useAuthForm(accountRequests.password, { currentPassword: '', password: '' }, async (request) => {
    await changeLogin('password', request);
    leaveWithMessage(t('account.newPassword.done'));
  });
  return (
    <FormPage form={form} title={t('account.newPassword.title')}>
      <AuthIntro text={t('account.newPassword.intro')} />
      <PasswordField control={form.control} name="currentPassword" label={t('account.currentPassword')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.reset.title')}
        isNew
        onDone={form.submit}
      />
    </FormPage>
  );
}
