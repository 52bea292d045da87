import { useRef, useState } from 'react';
import { type DefaultValues, type Path, useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type * as z from 'zod/mini';

import { PASSWORD_LENGTH, RESET_CODE_DIGITS } from '@/domain/account/credentials';
import { failureText } from '@/i18n/failureText';
import { currentFormat } from '@/store/selectors';

function faultText({ code, path: [name] }: z.core.$ZodIssue, typed: string | undefined) {
  const { t } = currentFormat();
  if (!typed) return t('input.required');
  if (name === 'email') return t('account.input.email');
  if (name === 'code') return t('account.input.code', { digits: RESET_CODE_DIGITS });
  return code === 'too_big'
    ? t('input.tooLong', { limit: PASSWORD_LENGTH.max })
    : t('account.input.password', { least: PASSWORD_LENGTH.min });
}

/** A form that is checked by the schema of the request that it sends. */
export function useAuthForm<Values extends Record<string, string>>(
  schema: z.ZodMiniType<Values>,
  defaults: NoInfer<Values>,
  send: (request: Values) => Promise<void>,
) {
  const { control, getValues, setError, clearErrors } = useForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
  });
  const [status, setStatus] = useState({ busy: false, failure: null as string | null });
  const sending = useRef(false);

  function settle(failure: string | null) {
    sending.current = false;
    setStatus({ busy: false, failure });
    if (failure) AccessibilityInfo.announceForAccessibility(failure);
  }

  function submit() {
    if (sending.current) return;
    clearErrors();
    const typed = getValues();
    const parsed = schema.safeParse(typed);
    if (!parsed.success) {
      parsed.error.issues.forEach((issue, index) => {
        const name = issue.path[0] as Path<Values>;
        setError(name, { message: faultText(issue, typed[name]) }, { shouldFocus: index === 0 });
      });
      return settle(null);
    }
    sending.current = true;
    setStatus({ busy: true, failure: null });
    send(parsed.data).then(
      () => settle(null),
      (error: unknown) => settle(failureText(currentFormat(), error)),
    );
  }

  return { ...status, control, getValues, submit };
}
