import { useEffect, useState } from 'react';

import { tryAction } from '@/components/actions/tryAction';
import { reportDraft } from '@/db/commands/conditionReports';
import { readLog } from '@/store/profile/currentProfile';

import type { ReportValues } from './reportValues';

/** Undefined while loading. It is read past the query cache, which isn't told when a draft is written. */
export function useReportDraft(place: Parameters<typeof reportDraft>[0] | undefined) {
  const [draft, setDraft] = useState<Partial<ReportValues>>();
  useEffect(() => {
    if (place)
      void tryAction(async () => setDraft((await readLog(reportDraft<Partial<ReportValues>>(place).read)) ?? {}));
  }, [place]);
  return draft;
}
