import { router } from 'expo-router';
import { Fragment } from 'react';

import { Footnote } from '@/components/display/Footnote';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import { LinkRow } from '@/components/lists/LinkRow';
import { showMenu } from '@/components/overlay/askChoice';
import type { Db } from '@/db/connection';
import type { Rental } from '@/db/reads/rentals';
import { rowsById } from '@/db/rows';
import { REPORT_PHASES } from '@/domain/records/vocabulary';
import type { ConditionReport } from '@/domain/rentals/contracts';
import { FileTiles } from '@/features/files';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { openPdf } from '../documents/openPdf';

const openReportForm = (contractId: string, phase: string) =>
  router.navigate({ pathname: '/rentals/report', params: { contractId, phase } });

const filesById = (db: Db, ids: string[]) => rowsById(db, 'attachment', ids);

function SavedReport({
  rental: { contract, vehicle },
  report,
}: {
  rental: Rental;
  report: ConditionReport & { marked: boolean };
}) {
  const { t, day, distance, percent } = useFormat();
  const photos =
    useLog(
      filesById,
      report.zones.flatMap(({ photoId }) => photoId ?? []),
    ) ?? [];
  const title = t(`report.phase.${report.phase}`);
  const showPdf = () => openPdf(contract.id, report.id);
  const menu = () =>
    showMenu(title, [
      { icon: 'document-text-outline', label: t('file.pdf'), run: showPdf },
      !report.signatureId &&
        contract.state === 'active' && {
          icon: 'create-outline',
          label: t('common.edit'),
          run: () => openReportForm(contract.id, report.phase),
        },
    ]);
  return (
    <>
      <EntryRow
        icon="clipboard-outline"
        title={title}
        detail={joinDetails(
          day(report.date),
          distance(report.odometer, vehicle.distanceUnit),
          percent(report.fuelLevel / 100),
          report.marked && t('odometer.marked'),
        )}
        figure={
          <StateTag
            mood={report.signatureId ? 'good' : 'due'}
            label={t(report.signatureId ? 'report.signed' : 'report.unsigned')}
          />
        }
        onPress={showPdf}
        onMenu={menu}
      />
      {report.zones.map(
        ({ zone, condition, note }) =>
          (condition !== 'ok' || !!note) && (
            <Footnote key={zone}>
              {joinDetails(t(`report.zone.${zone}`), t(`report.condition.${condition}`), note)}
            </Footnote>
          ),
      )}
      {photos.length > 0 && <FileTiles files={photos} />}
    </>
  );
}

export function ReportRows({ rental }: { rental: Rental }) {
  const { t } = useFormat();
  const { contract, reports } = rental;
  if (contract.state !== 'active' && reports.length === 0) return <Footnote>{t('report.needsActive')}</Footnote>;
  return REPORT_PHASES.map((phase) => {
    const made = reports.filter((report) => report.phase === phase);
    return (
      <Fragment key={phase}>
        {made.map((report) => (
          <SavedReport key={report.id} rental={rental} report={report} />
        ))}
        {made.length === 0 && contract.state === 'active' && (
          <LinkRow icon="add" label={t(`report.phase.${phase}`)} onPress={() => openReportForm(contract.id, phase)} />
        )}
      </Fragment>
    );
  });
}
