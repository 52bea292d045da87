import { type ReactNode, useState } from 'react';
import type { TextInput } from 'react-native';

import { useFormat } from '@/store/selectors';

import { ActionButton } from '../buttons';
import { Glyph } from '../Glyph';
import { NoticeBox } from '../messages';
import { Page, PageFooter, type PageProps } from '../Page';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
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

/** Fields that most entries don't need. `needed` brings them into sight, as when one has a value or an error. */
export function MoreFields({ needed, children }: { needed: boolean; children: ReactNode }) {
  const { t } = useFormat();
  const [opened, setOpened] = useState(needed);
  if (needed && !opened) setOpened(true);
  if (opened) return children;
  return (
    <Tap aria-expanded={false} onPress={() => setOpened(true)} className="flex-row items-center gap-1 self-start px-4">
      <Txt size="small" weight="strong" tone="accent">
        {t('common.moreDetails')}
      </Txt>
      <Glyph name="chevron-down" size={16} tone="accent" />
    </Tap>
  );
}
