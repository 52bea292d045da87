import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { GlyphButton } from '@/components/buttons';
import { type Bound, TypedField } from '@/components/form/TypedField';
import { PASSWORD_LENGTH } from '@/domain/credentials';
import { useFormat } from '@/store/selectors';

type Props<Values extends FieldValues> = Bound<Values> & { onDone?: () => void };

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useFormat();
  return (
    <TypedField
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
    <GlyphButton
      icon={visible ? 'eye-off-outline' : 'eye-outline'}
      tone="muted"
      label={t(visible ? 'account.hidePassword' : 'account.showPassword')}
      onPress={() => setVisible(!visible)}
    />
  );
  return (
    <TypedField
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
