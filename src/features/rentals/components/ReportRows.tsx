import { Fragment } from 'react';

import { Footnote } from '@/components/display/Footnote';
import { LinkRow } from '@/components/lists/LinkRow';
import type { Rental } from '@/db/reads/rentals';
import { REPORT_PHASES } from '@/domain/records/vocabulary';
import { BINDING_STATES } from '@/domain/rentals/contracts';
import { useFormat } from '@/store/selectors';

import { openContractPage } from '../rentalActions';
import { SavedReport } from './SavedReport';

export function ReportRows({ rental }: { rental: Rental }) {
  const { t } = useFormat();
  const { contract, reports } = rental;
  const takesReports = BINDING_STATES.includes(contract.state);
  if (!takesReports && reports.length === 0) return <Footnote>{t('report.needsActive')}</Footnote>;
  return REPORT_PHASES.map((phase) => {
    const made = reports.filter((report) => report.phase === phase);
    return (
      <Fragment key={phase}>
        {made.map((report) => (
          <SavedReport key={report.id} rental={rental} report={report} />
        ))}
        {made.length === 0 && takesReports && (
          <LinkRow
            icon="add"
            label={t(`report.phase.${phase}`)}
            onPress={() => openContractPage('report', contract.id, { phase })}
          />
        )}
      </Fragment>
    );
  });
}
