import { useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { LEFT_OUT_REASONS, type RowNotice } from '@/domain/import/faults';
import { isOneOf } from '@/domain/records/vocabulary';
import { useFormat } from '@/store/selectors';

const FIRST_SHOWN = 10;
const LONGEST_DETAIL = 40;

function NoticeList({ title, notices }: { title: string; notices: RowNotice[] }) {
  const { t, number } = useFormat();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  if (notices.length === 0) return null;
  return (
    <>
      <SectionHeading title={`${title} (${number(notices.length)})`} />
      {notices.slice(0, limit).map(({ line, reason, detail }, index) => (
        <EntryRow
          key={index}
          title={t('import.line', { line })}
          detail={t(`import.reason.${reason}`, { detail: detail.slice(0, LONGEST_DETAIL) })}
          lined
        />
      ))}
      {notices.length > limit && (
        <ActionButton
          look="plain"
          label={t('common.showMore')}
          onPress={() => setLimit(limit + Math.min(2 * limit, 200))}
        />
      )}
    </>
  );
}

/** Every row that is left out, or taken with a remark, by its line in the file. */
export function RowNotices({ notices }: { notices: RowNotice[] }) {
  const { t } = useFormat();
  const isLeftOut = ({ reason }: RowNotice) => isOneOf(LEFT_OUT_REASONS, reason);
  // After a second import these are most of the file, and would bury the rest.
  const isStored = ({ reason }: RowNotice) => reason === 'alreadyStored';
  return (
    <>
      <NoticeList title={t('import.leftOut')} notices={notices.filter((each) => isLeftOut(each) && !isStored(each))} />
      <NoticeList title={t('import.remarks')} notices={notices.filter((each) => !isLeftOut(each))} />
      <NoticeList title={t('import.stored')} notices={notices.filter(isStored)} />
    </>
  );
}
