import { SectionHeading } from '@/components/layout/SectionHeading';
import { LinkRow } from '@/components/lists/LinkRow';
import { askChoice } from '@/components/overlay/askChoice';
import { MATCHABLE_FIELDS, type MatchableField } from '@/domain/import/model';
import { withColumns } from '@/domain/import/openFile';
import { useFormat } from '@/store/selectors';

import type { DraftProps } from '../importDraft';

const LONGEST_SAMPLE = 60;

/** For a table that no known app wrote. */
export function ColumnMatcher({ draft, onChange }: DraftProps) {
  const { t } = useFormat();
  const [table] = draft.opened.tables;
  if (!table) return null;
  const { header, rows, columns } = table;
  const options = [
    { value: undefined, label: t('import.noColumn') },
    ...header.map((name, value) => ({
      value,
      label: name.slice(0, LONGEST_SAMPLE) || t('import.columnNumber', { number: value + 1 }),
      detail: rows[0]?.cells[value]?.slice(0, LONGEST_SAMPLE),
    })),
  ];

  async function match(field: MatchableField) {
    const picked = await askChoice<number | undefined>(t(`import.column.${field}`), options, { value: columns[field] });
    if (!picked) return;
    const others = Object.entries(columns).filter(([, index]) => index !== picked.value);
    const opened = withColumns(draft.opened, { ...Object.fromEntries(others), [field]: picked.value });
    // Other columns may give other cars.
    onChange({ ...draft, opened, choices: { ...draft.choices, ...(field === 'vehicle' && { targets: [] }) } });
  }

  return (
    <>
      <SectionHeading title={t('import.columns')} />
      {MATCHABLE_FIELDS.map((field) => (
        <LinkRow
          key={field}
          label={t(`import.column.${field}`)}
          value={options.find(({ value }) => value === columns[field])?.label}
          onPress={() => match(field)}
        />
      ))}
    </>
  );
}
