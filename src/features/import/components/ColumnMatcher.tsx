import { useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Footnote } from '@/components/display/Footnote';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { LinkRow } from '@/components/lists/LinkRow';
import { askChoice } from '@/components/overlay/askChoice';
import { MATCHABLE_FIELDS, type MatchableField } from '@/domain/import/model';
import { type Table, withColumnMatch } from '@/domain/import/openFile';
import { type ColumnMatch, TABLE_KINDS } from '@/domain/import/ownTables/inferColumns';
import { sampleColumns } from '@/domain/import/ownTables/sampleColumns';
import { cutText } from '@/domain/import/words';
import { joinDetails } from '@/i18n/format';
import { useFormat } from '@/store/selectors';

import type { DraftProps } from '../importDraft';

const LONGEST_SAMPLE = 60;
const SAMPLE_CELLS = 3;

/** For a table that no known app wrote. */
export function ColumnMatcher({ draft, onChange, table }: DraftProps & { table: Table }) {
  const { t } = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const { header, rows, columns, own } = table;
  if (!own) return null;
  const { opened, choices, missing, doubts } = draft;
  const inFile = sampleColumns(header, rows).map(({ index, header: name, written }) => ({
    value: index,
    label: cutText(name, LONGEST_SAMPLE) || t('import.columnNumber', { number: index + 1 }),
    detail: cutText(joinDetails(...written.slice(0, SAMPLE_CELLS)), LONGEST_SAMPLE),
  }));
  const options = [{ value: undefined, label: t('import.noColumn') }, ...inFile];
  const kinds = TABLE_KINDS.map((value) => ({ value, label: t(`import.kind.${value}`) }));
  const unused = inFile.filter(({ value }) => !Object.values(columns).includes(value));
  const isOpen = (field: MatchableField) => missing.includes(field) || doubts.includes(field);

  const rematch = (change: Partial<ColumnMatch>) => withColumnMatch(opened, table, { ...own, ...change });
  async function pickKind() {
    const picked = await askChoice(t('import.rowsAre'), kinds, { value: own?.kind });
    if (picked) onChange({ opened: rematch({ kind: picked.value }) });
  }
  async function pickColumn(field: MatchableField) {
    const picked = await askChoice<number | undefined>(t(`import.column.${field}`), options, { value: columns[field] });
    if (!picked) return;
    const others = Object.entries(columns).filter(([, index]) => index !== picked.value);
    const isFuel = field === 'quantity' && picked.value !== undefined;
    onChange({
      opened: rematch({
        columns: { ...Object.fromEntries(others), [field]: picked.value },
        ...(isFuel && { kind: 'fill' }),
      }),
      // Other columns may give other cars.
      choices: {
        ...choices,
        ...((field === 'vehicle' || picked.value === (columns.vehicle ?? -1)) && { targets: [] }),
      },
    });
  }

  return (
    <>
      <SectionHeading
        title={joinDetails(t('import.columns'), opened.tables.length > 1 && t('import.line', { line: rows[0]?.line }))}
      />
      <LinkRow label={t('import.rowsAre')} value={t(`import.kind.${own.kind}`)} onPress={pickKind} />
      {MATCHABLE_FIELDS.filter((field) => showsAll || field in columns || isOpen(field)).map((field) => (
        <LinkRow
          key={field}
          label={t(`import.column.${field}`)}
          value={options.find(({ value }) => value === columns[field])?.label}
          {...(isOpen(field) && { icon: 'help-circle-outline', tone: 'due' })}
          onPress={() => pickColumn(field)}
        />
      ))}
      {unused.length > 0 && (
        <Footnote>{t('import.unused', { names: unused.map(({ label }) => label).join(', ') })}</Footnote>
      )}
      {!showsAll && <ActionButton look="plain" label={t('import.moreColumns')} onPress={() => setShowsAll(true)} />}
    </>
  );
}
