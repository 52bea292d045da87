import { FormPage } from '@/components/form/FormPage';
import { NoteField, TypedField } from '@/components/form/TypedField';
import { MissingPage } from '@/components/Page';
import { Footnote } from '@/components/sections';
import { lessorDetails } from '@/db/reads/rentals';
import type { RecordOf } from '@/domain/records';
import { useFirstAnswer } from '@/features/entries';
import { useEntryForm } from '@/providers/useEntryForm';
import { writeLog } from '@/store/openLog';
import { useFormat } from '@/store/selectors';
import { useLog } from '@/store/useLog';

function LessorForm({ saved }: { saved: RecordOf<'lessor'> }) {
  const { t } = useFormat();
  const form = useEntryForm({
    defaults: saved,
    read: (input) => ({
      id: saved.id,
      name: input.text('name'),
      address: input.note('address'),
      terms: input.note('terms'),
    }),
    save: (lessor) => writeLog((tx) => tx.put('lessor', [lessor])),
  });
  return (
    <FormPage form={form} title={t('settings.lessor')}>
      <Footnote className="pt-3">{t('rental.lessor.intro')}</Footnote>
      <TypedField control={form.control} name="name" label={t('rental.lessor.name')} optional />
      <NoteField control={form.control} name="address" label={t('rental.lessor.address')} />
      <NoteField control={form.control} name="terms" label={t('rental.lessor.terms')} numberOfLines={10} />
    </FormPage>
  );
}

export function LessorScreen() {
  const saved = useFirstAnswer(useLog(lessorDetails, undefined));
  return saved ? <LessorForm saved={saved} /> : <MissingPage record={saved} />;
}
