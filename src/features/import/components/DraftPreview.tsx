import { NoticeBox } from '@/components/display/NoticeBox';
import { EntryRow } from '@/components/lists/EntryRow';
import { addsAnything } from '@/db/commands/importLog';
import { useFormat } from '@/store/selectors';

import type { DraftProps } from '../importDraft';
import { CarPreview } from './CarPreview';
import { ColumnMatcher } from './ColumnMatcher';
import { OpenQuestions } from './OpenQuestions';
import { RowNotices } from './RowNotices';

export function DraftPreview(props: DraftProps) {
  const { t } = useFormat();
  const { fileName, opened, plan, missing } = props.draft;
  const { app } = opened.format;
  return (
    <>
      <EntryRow
        icon="document-text-outline"
        title={fileName}
        detail={app ? t('import.fromApp', { app }) : t('import.ownTable')}
        lined
      />
      {missing.length > 0 ? (
        <NoticeBox
          text={t('import.columnsMissing', { names: missing.map((field) => t(`import.column.${field}`)).join(', ') })}
        />
      ) : (
        !plan.vehicles.some(addsAnything) && <NoticeBox text={t('import.nothingNew')} />
      )}
      <OpenQuestions {...props} />
      {plan.cars.map((_, index) => (
        <CarPreview key={index} index={index} {...props} />
      ))}
      {!app && <ColumnMatcher {...props} />}
      <RowNotices notices={plan.notices} />
    </>
  );
}
