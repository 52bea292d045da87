import { useState } from 'react';

import { tryAction } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { Footnote } from '@/components/display/Footnote';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { totalCost } from '@/db/reads/totals';
import { exportCsv } from '@/features/csv';
import { showDocument } from '@/features/documents';
import { PremiumGate } from '@/features/premium';
import { readLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { ScopePicker } from '../components/ScopePicker';
import { costReport } from '../costReport';
import { periodText, useScopeChoice } from '../useScopeChoice';

function ExportChoices() {
  const format = useFormat();
  const { t } = format;
  const chosen = useScopeChoice();
  const total = useLog(totalCost, chosen.scope)?.amount;
  const [running, setRunning] = useState<string | null>(null);
  const exports = {
    csv: () => exportCsv(chosen.scope),
    pdf: async () =>
      showDocument(await readLog((db) => costReport(db, format, chosen.scope, periodText(format, chosen.period)))),
  };
  const run = async (kind: keyof typeof exports) => {
    setRunning(kind);
    await tryAction(exports[kind]);
    setRunning(null);
  };

  return (
    <Page title={t('settings.export')}>
      <ScrollArea>
        <ScopePicker chosen={chosen} total={total} />
        {(Object.keys(exports) as (keyof typeof exports)[]).flatMap((kind) => [
          <ActionButton
            key={kind}
            className="mx-4 mt-5"
            icon="share-outline"
            label={t(`export.${kind}.action`)}
            busy={running === kind}
            onPress={() => run(kind)}
          />,
          <Footnote key={`${kind} text`} className="text-center">
            {t(`export.${kind}.text`)}
          </Footnote>,
        ])}
      </ScrollArea>
    </Page>
  );
}

export function ExportScreen() {
  return (
    <PremiumGate need="exports">
      <ExportChoices />
    </PremiumGate>
  );
}
