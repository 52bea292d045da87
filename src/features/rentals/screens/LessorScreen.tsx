import { Footnote } from '@/components/display/Footnote';
import { FormPage } from '@/components/form/FormPage';
import { NoteField } from '@/components/form/NoteField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { saveLessor } from '@/db/commands/rentals';
import { lessorDetails } from '@/db/reads/rentals';
import type { RecordOf } from '@/domain/records/schemas';
import { useFirstAnswer } from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

function LessorForm({ saved }: { saved: RecordOf<'lessor'> }) {
  const { t } = useFormat();
  const form = useRecordForm({
    kind: 'lessor',
    saved,
    defaults: saved,
    read: (input) => ({
      id: saved.id,
      name: input.text('name'),
      address: input.note('address'),
      terms: input.note('terms'),
    }),
    write: saveLessor,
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
