import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { FormPage } from '@/components/form/FormPage';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { authRequests } from '@/domain/account/credentials';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

import { signInBy } from '../accountActions';
import { AuthIntro } from '../components/AuthIntro';
import { EmailField, PasswordField } from '../components/credentialFields';
import { PlatformButton } from '../components/PlatformButton';
import { switchAuthScreen, takeTypedEmail } from '../switchAuthScreen';
import { useAuthForm } from '../useAuthForm';

function CredentialsScreen({ action }: { action: 'login' | 'register' }) {
  const { t } = useFormat();
  const email = useStored((state) => state.account.holder?.email ?? '');
  const [typed] = useState(takeTypedEmail);
  const form = useAuthForm(authRequests[action], { email: typed || email, password: '' }, async (request) => {
    await signInBy(action, request);
    leaveScreen();
  });
  const isNew = action === 'register';
  const title = t(isNew ? 'account.register' : 'account.signIn');

  return (
    <FormPage form={form} title={title} submitLabel={title}>
      <AuthIntro />
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" isNew={isNew} onDone={form.submit} />
      <View className="gap-1 p-4">
        <PlatformButton onSignedIn={leaveScreen} />
        {!isNew && (
          <ActionButton
            look="plain"
            label={t('account.forgot')}
            onPress={() => switchAuthScreen('/forgot-password', form.getValues('email'))}
          />
        )}
        <ActionButton
          look="plain"
          label={t(isNew ? 'account.haveAccount' : 'account.noAccount')}
          onPress={() => switchAuthScreen(isNew ? '/sign-in' : '/register', form.getValues('email'))}
        />
      </View>
    </FormPage>
  );
}

export const EmailSignInScreen = () => <CredentialsScreen action="login" />;

export const NewAccountScreen = () => <CredentialsScreen action="register" />;
