import { useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { FormPage } from '@/components/form/FormPage';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { authRequests } from '@/domain/account/credentials';
import { useFormat } from '@/store/selectors';

import { askForResetCode, signInBy } from '../accountActions';
import { AuthIntro } from '../components/AuthIntro';
import { CodeField, EmailField, PasswordField } from '../components/credentialFields';
import { takeTypedEmail } from '../switchAuthScreen';
import { useAuthForm } from '../useAuthForm';

type Asked = { email: string; mailed: boolean };

function EmailStep({ email, onAsked }: { email: string; onAsked: (asked: Asked) => void }) {
  const { t } = useFormat();
  const form = useAuthForm(authRequests.forgot, { email }, async (request) =>
    onAsked({ ...request, ...(await askForResetCode(request)) }),
  );
  return (
    <FormPage form={form} title={t('account.forgot')} submitLabel={t('account.reset.ask')}>
      <AuthIntro text={t('account.reset.intro')} />
      <EmailField control={form.control} name="email" onDone={form.submit} />
    </FormPage>
  );
}

function CodeStep({ email, mailed, onRestart }: Asked & { onRestart: () => void }) {
  const { t } = useFormat();
  const form = useAuthForm(authRequests.reset, { email, code: '', password: '' }, async (request) => {
    await signInBy('reset', request);
    leaveScreen();
  });
  return (
    <FormPage form={form} title={t('account.reset.title')}>
      <AuthIntro text={t(mailed ? 'account.reset.mailed' : 'account.reset.fromOperator', { email })} />
      <CodeField control={form.control} name="code" />
      <PasswordField control={form.control} name="password" isNew onDone={form.submit} />
      <ActionButton look="plain" label={t('account.reset.restart')} onPress={onRestart} className="m-4" />
    </FormPage>
  );
}

export function LostPasswordScreen() {
  const [{ email, mailed }, setAsked] = useState<{ email: string; mailed?: boolean }>(() => ({
    email: takeTypedEmail(),
  }));
  return mailed === undefined ? (
    <EmailStep email={email} onAsked={setAsked} />
  ) : (
    <CodeStep email={email} mailed={mailed} onRestart={() => setAsked({ email })} />
  );
}
