import { type DefaultValues, type FieldErrors, useForm } from 'react-hook-form';

import { useSubmission } from '@/components/form/useSubmission';
import { PASSWORD_LENGTH, RESET_CODE_DIGITS } from '@/domain/account/credentials';
import type * as z from '@/libraries/zod';
import { currentFormat } from '@/store/selectors';

function faultText({ code, path: [name] = [], input: typed }: z.core.$ZodRawIssue) {
  const { t } = currentFormat();
  if (!typed) return t('input.required');
  if (name === 'email') return t('account.input.email');
  if (name === 'code') return t('account.input.code', { digits: RESET_CODE_DIGITS });
  return code === 'too_big'
    ? t('input.tooLong', { limit: PASSWORD_LENGTH.max })
    : t('account.input.password', { least: PASSWORD_LENGTH.min });
}

/** A form that is checked by the schema of the request that it sends. */
export function useAuthForm<Values extends Record<string, string | undefined>>(
  schema: z.ZodMiniType<Values, Values>,
  defaults: NoInfer<Values>,
  send: (request: Values) => Promise<void>,
) {
  const form = useForm<Values, unknown, Values>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver(values) {
      const parsed = schema.safeParse(values, { error: faultText });
      if (parsed.success) return { values: parsed.data, errors: {} };
      const faults = parsed.error.issues.map(({ path: [name], code, message }) => [name, { type: code, message }]);
      // A field shows its first fault.
      return { values: {}, errors: Object.fromEntries(faults.reverse()) as FieldErrors<Values> };
    },
  });
  return { ...useSubmission(form, send), control: form.control, getValues: form.getValues };
}
