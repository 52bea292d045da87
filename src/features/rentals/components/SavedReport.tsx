import { View } from 'react-native';

import { Footnote } from '@/components/display/Footnote';
import { StateTag } from '@/components/display/StateTag';
import { EntryRow } from '@/components/lists/EntryRow';
import { showMenu } from '@/components/overlay/askChoice';
import type { Db } from '@/db/connection';
import type { Rental } from '@/db/reads/rentals';
import { rowsById } from '@/db/rows';
import { newZonesOf } from '@/domain/rentals/damage';
import { isFinalReport, isSignedReport, photoIdsOf } from '@/domain/rentals/reports';
import { FileTiles } from '@/features/files/deferred';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { openPdf } from '../documents/openPdf';
import { openContractPage } from '../rentalActions';
import { correctionFacts, damageText, figureFacts } from '../reportText';

const filesById = (db: Db, ids: string[]) => rowsById(db, 'attachment', ids);

export function SavedReport({ rental, report }: { rental: Rental; report: Rental['reports'][number] }) {
  const format = useFormat();
  const { t } = format;
  const { contract, vehicle } = rental;
  const photos = useLog(filesById, photoIdsOf(report)) ?? [];
  const title = t(`report.phase.${report.phase}`);
  const [isSigned, newZones] = [isSignedReport(report), newZonesOf(rental, report)];
  const showPdf = () => openPdf(contract.id, report.id);
  const menu = () =>
    showMenu(title, [
      { icon: 'document-text-outline', label: t('file.pdf'), run: showPdf },
      isFinalReport(report, rental.reports)
        ? {
            icon: 'create-outline',
            label: t('report.correction.add'),
            run: () => openContractPage('correction', contract.id, { id: report.id }),
          }
        : {
            icon: 'create-outline',
            label: t('common.edit'),
            run: () => openContractPage('report', contract.id, { phase: report.phase, id: report.id }),
          },
    ]);
  return (
    <>
      <EntryRow
        icon="clipboard-outline"
        title={title}
        detail={joinDetails(
          ...figureFacts(format, report, vehicle.distanceUnit).map(([, value]) => value),
          report.marked && t('odometer.marked'),
        )}
        figure={<StateTag mood={isSigned ? 'good' : 'due'} label={t(isSigned ? 'report.signed' : 'report.unsigned')} />}
        onPress={showPdf}
        onMenu={menu}
      />
      {correctionFacts(format, report, vehicle.distanceUnit).map((fact, index) => (
        <Footnote key={index}>{joinDetails(...fact)}</Footnote>
      ))}
      {report.zones.map(
        (item) =>
          (item.condition !== 'ok' || !!item.note) && (
            <View key={item.zone} accessible className="flex-row items-center pr-4">
              <Footnote className="shrink">{joinDetails(damageText(format, item), item.note)}</Footnote>
              {newZones.includes(item.zone) && <StateTag mood="bad" label={t('report.new')} />}
            </View>
          ),
      )}
      {photos.length > 0 && <FileTiles files={photos} />}
    </>
  );
}
