import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/controls/IconButton';
import { NumberField } from '@/components/form/NumberField';
import { type BoundField, TextField } from '@/components/form/TextField';
import { PASSWORD_LENGTH } from '@/domain/account/credentials';
import { useFormat } from '@/store/selectors';

type Props<Values extends FieldValues> = BoundField<Values> & { label?: string; onDone?: () => void };

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useFormat();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...AS_TYPED}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({ isNew, ...props }: Props<Values> & { isNew?: boolean }) {
  const { t } = useFormat();
  const [visible, setVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={visible ? 'eye-off-outline' : 'eye-outline'}
      tone="muted"
      label={t(visible ? 'account.hidePassword' : 'account.showPassword')}
      onPress={() => setVisible(!visible)}
    />
  );
  return (
    <TextField
      label={t('account.password')}
      hint={isNew ? t('account.input.password', { least: PASSWORD_LENGTH.min }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!visible}
      suffix={toggle}
      {...AS_TYPED}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useFormat();
  return <NumberField label={t('account.reset.code')} autoComplete="one-time-code" whole {...props} />;
}
