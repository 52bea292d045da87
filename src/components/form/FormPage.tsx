import { useState } from 'react';
import type { TextInput } from 'react-native';

import { useFormat } from '@/store/selectors';

import { ActionButton } from '../controls/ActionButton';
import { NoticeBox } from '../display/NoticeBox';
import { Page, type PageProps } from '../layout/Page';
import { PageFooter } from '../layout/PageFooter';
import { FormInputs } from './inputOrder';
import { KeyboardSpace } from './KeyboardSpace';

export type Submission = { submit: () => void; busy: boolean; failure: string | null };

type Props = Omit<PageProps, 'tab' | 'banded'> & { form: Submission; submitLabel?: string };

export function FormPage({ form, submitLabel, children, ...page }: Props) {
  const { t } = useFormat();
  const [inputs] = useState(() => new Set<TextInput>());
  const footer = (
    <PageFooter>
      {form.failure && <NoticeBox mood="bad" text={form.failure} flush />}
      <ActionButton label={submitLabel ?? t('common.save')} onPress={form.submit} busy={form.busy} />
    </PageFooter>
  );
  return (
    <Page {...page}>
      <FormInputs value={inputs}>
        <KeyboardSpace footer={footer}>{children}</KeyboardSpace>
      </FormInputs>
    </Page>
  );
}
