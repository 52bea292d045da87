import { useWatch } from 'react-hook-form';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { FormPage } from '@/components/form/FormPage';
import { accountRequests } from '@/domain/account/credentials';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

import { changeLogin } from '../accountActions';
import { useAuthForm } from '../useAuthForm';
import { AuthIntro } from './AuthIntro';
import { EmailField, PasswordField } from './credentialFields';

export function EmailAddressForm({ onMailed }: { onMailed: (email: string) => void }) {
  const { t } = useFormat();
  const current = useStored((state) => state.account.holder?.email ?? '');
  const login = useStored((state) => state.sync.login);
  const form = useAuthForm(accountRequests.email, { email: current, currentPassword: '' }, async (request) => {
    const { sendsMail } = await changeLogin('email', request);
    if (sendsMail) onMailed(request.email);
    else leaveWithMessage(t('account.address.saved'));
  });
  const isChanged = useWatch({ control: form.control, name: 'email' }).trim().toLowerCase() !== current;
  const standing = login?.sendsMail === false ? 'noMail' : login?.confirmed ? 'isConfirmed' : 'unconfirmed';
  return (
    <FormPage
      form={form}
      title={t('account.address.title')}
      submitLabel={standing === 'noMail' ? undefined : t('account.address.send')}
    >
      <AuthIntro text={t(`account.address.${standing}`)} />
      <EmailField control={form.control} name="email" onDone={isChanged ? undefined : form.submit} />
      {isChanged && <PasswordField control={form.control} name="currentPassword" onDone={form.submit} />}
    </FormPage>
  );
}
