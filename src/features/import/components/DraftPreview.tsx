import { NoticeBox } from '@/components/display/NoticeBox';
import { EntryRow } from '@/components/lists/EntryRow';
import { LinkRow } from '@/components/lists/LinkRow';
import { askChoice } from '@/components/overlay/askChoice';
import { addsAnything } from '@/db/commands/importLog';
import type { MatchableField } from '@/domain/import/model';
import { useFormat } from '@/store/selectors';

import { type DraftProps, firstInput } from '../importDraft';
import { CarPreview } from './CarPreview';
import { ColumnMatcher } from './ColumnMatcher';
import { OpenQuestions } from './OpenQuestions';
import { RowNotices } from './RowNotices';

export function DraftPreview(props: DraftProps) {
  const { t } = useFormat();
  const { draft, onChange } = props;
  const { fileName, sheets, sheetName, opened, plan, missing, doubts, summaries, isSettled } = draft;
  const { app } = opened.format;

  const namesOf = (fields: MatchableField[]) => ({
    names: fields.map((field) => t(`import.column.${field}`)).join(', '),
  });

  async function pickSheet() {
    const options = sheets.map(({ name }) => ({ value: name, label: name }));
    const picked = await askChoice(t('import.sheet'), options, { value: sheetName });
    const sheet = sheets.find(({ name }) => name === picked?.value);
    if (sheet && sheet.name !== sheetName) onChange(firstInput(sheet));
  }

  return (
    <>
      <EntryRow
        icon="document-text-outline"
        title={fileName}
        detail={app ? t('import.fromApp', { app }) : t('import.ownTable')}
        lined
      />
      {sheets.length > 1 && <LinkRow label={t('import.sheet')} value={sheetName} onPress={pickSheet} />}
      {summaries.some(({ fuels }) => fuels.some(({ isImpossible }) => isImpossible)) && (
        <NoticeBox text={t('import.impossible')} />
      )}
      {missing.length > 0 ? (
        <NoticeBox text={t('import.columnsMissing', namesOf(missing))} />
      ) : (
        doubts.length > 0 && (
          <NoticeBox
            text={t('import.columnsDoubtful', namesOf(doubts))}
            actions={[{ label: t('import.confirm'), onPress: () => onChange({ isConfirmed: true }) }]}
          />
        )
      )}
      {isSettled && !plan.vehicles.some(addsAnything) && <NoticeBox text={t('import.nothingNew')} />}

      <OpenQuestions {...props} />
      {plan.cars.map((_, index) => (
        <CarPreview key={index} index={index} {...props} />
      ))}
      {opened.tables.map((table, index) => (
        <ColumnMatcher key={index} table={table} {...props} />
      ))}
      <RowNotices notices={plan.notices} />
    </>
  );
}
