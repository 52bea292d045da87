import { Footnote } from '@/components/display/Footnote';
import { FormPage } from '@/components/form/FormPage';
import { NoteField } from '@/components/form/NoteField';
import { TextField } from '@/components/form/TextField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { lessorDetails } from '@/db/reads/rentals';
import type { RecordOf } from '@/domain/records/kinds';
import { useFirstAnswer } from '@/features/entries';
import { writeLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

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
      <TextField control={form.control} name="name" label={t('rental.lessor.name')} optional />
      <NoteField control={form.control} name="address" label={t('rental.lessor.address')} />
      <NoteField control={form.control} name="terms" label={t('rental.lessor.terms')} numberOfLines={10} />
    </FormPage>
  );
}

export function LessorScreen() {
  const saved = useFirstAnswer(useLog(lessorDetails, undefined));
  return saved ? <LessorForm saved={saved} /> : <MissingPage record={saved} />;
}
