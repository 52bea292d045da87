import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { NoteField } from '@/components/form/NoteField';
import { SheetField } from '@/components/form/SheetField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { fileChanges, type StoredFile } from '@/db/commands/attachments';
import { savePaper } from '@/db/commands/papers';
import type { Db } from '@/db/connection';
import { rowById } from '@/db/rows';
import type { RowOf } from '@/db/schema';
import { PAPER_TYPES, type PaperType } from '@/domain/maintenance/maintenanceSchemas';
import { askToNotify } from '@/features/alerts';
import { DeleteEntryButton, EntryLoader, type EntryProps, useFirstAnswer } from '@/features/entries/deferred';
import { FileTiles } from '@/features/files/deferred';
import { defaultLeads } from '@/features/reminders';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { PAPER_ICONS } from '../paperText';

type PaperValues = Record<'title' | 'number' | 'expiresOn' | 'note', string> & { type: PaperType; files: StoredFile[] };

function PaperForm({
  id,
  saved,
  files: savedFiles,
  vehicle,
  renewed,
}: EntryProps<'paper'> & { renewed: RowOf<'paper'> | null }) {
  const { t, today } = useFormat();
  const { type = 'registration', title = '', number = '', note = '' } = saved ?? renewed ?? {};

  const form = useRecordForm({
    kind: 'paper',
    saved,
    defaults: { type, title, number, note, expiresOn: saved?.expiresOn ?? '', files: savedFiles } as PaperValues,
    read: (input) => ({
      id,
      vehicleId: vehicle.id,
      type: input.values.type,
      title: input.text('title'),
      number: input.text('number'),
      note: input.note('note'),
      expiresOn: input.day('expiresOn', { future: true }),
      addedOn: saved?.addedOn ?? today,
      renewsId: saved?.renewsId ?? renewed?.id ?? null,
    }),
    async write(tx, paper, _entered, { files }) {
      const reminder = defaultLeads(vehicle.distanceUnit);
      await savePaper(tx, paper, { files: fileChanges(savedFiles, files), reminder });
      return paper;
    },
    onSaved({ expiresOn }) {
      leaveWithMessage(t('common.saved'));
      if (expiresOn) askToNotify();
    },
  });
  const { control } = form;

  return (
    <FormPage
      form={form}
      title={t(saved ? 'papers.edit' : renewed ? 'papers.renew' : 'papers.add')}
      actions={saved && <DeleteEntryButton entry={{ kind: 'paper', id }} form={form} />}
    >
      {renewed && <Footnote className="pt-3">{t('papers.keepsOld')}</Footnote>}
      <SheetField
        control={control}
        name="type"
        label={t('field.type')}
        options={PAPER_TYPES.map((value) => ({ value, label: t(`papers.types.${value}`), icon: PAPER_ICONS[value] }))}
      />
      <TextField control={control} name="title" label={t('reminder.title')} optional />
      <TextField
        control={control}
        name="number"
        label={t('papers.number')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateTimeField
        control={control}
        name="expiresOn"
        label={t('papers.expiry')}
        hint={t('papers.expiryHint')}
        optional
        future
      />
      <NoteField control={control} name="note" label={t('field.note')} />
      <FileTiles
        files={useWatch({ control, name: 'files' })}
        onChange={(files) => form.set('files', files)}
        addLabel={t('papers.addFile')}
        withPdf
      />
    </FormPage>
  );
}

const paperById = (db: Db, id: string) => rowById(db, 'paper', id);

function PaperFormLoader(entry: EntryProps<'paper'>) {
  const renewed = useFirstAnswer(useLog(paperById, useLocalSearchParams<{ renews?: string }>().renews ?? ''));
  return renewed === undefined ? <MissingPage record={renewed} /> : <PaperForm {...entry} renewed={renewed} />;
}

export function PaperEditorScreen() {
  return <EntryLoader kind="paper" Form={PaperFormLoader} />;
}
