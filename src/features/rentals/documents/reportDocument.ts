import type { Rental } from '@/db/reads/rentals';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { type ConditionReport, isSignedReport, reportsAsSigned, signingTime } from '@/domain/rentals/reports';
import { contractAt } from '@/domain/rentals/signatures';
import { grid, html, type Printable } from '@/features/documents';
import { type Format, joinDetails } from '@/i18n/format';

import { allowanceFact, closingFacts, type RentalFact } from '../rentalText';
import { correctionFacts, figureFacts } from '../reportText';
import {
  conditionCell,
  contractReference,
  documentSection,
  factSection,
  partiesSection,
  signatureLines,
  zonePhotos,
} from './documentParts';

/** The corrections of these reports, each under its report's name. */
export const correctionsSection = (format: Format, reports: ConditionReport[], unit: DistanceUnit) =>
  factSection(
    format.t('report.correction.all'),
    reports.flatMap((report) =>
      correctionFacts(format, report, unit).map(([date, change]): RentalFact => [
        date,
        joinDetails(format.t(`report.phase.${report.phase}`), change),
      ]),
    ),
  );

/** A signed report shows what was signed, and its corrections below the signature. */
export async function reportDocument(format: Format, rental: Rental, current: ConditionReport): Promise<Printable> {
  const { t } = format;
  const unit = rental.vehicle.distanceUnit;
  const [isSigned, isReturn] = [isSignedReport(current), current.phase === 'return'];
  const reports = isSigned ? reportsAsSigned(current, rental.reports) : rental.reports;
  const report = reports.find(({ id }) => id === current.id) ?? current;
  const agreed = isSigned ? { ...rental, contract: contractAt(rental.contract, signingTime(current)) } : rental;
  const zones = await Promise.all(
    report.zones.map(async (item) => [
      t(`report.zone.${item.zone}`),
      conditionCell(format, rental, report, item),
      item.note,
      await zonePhotos(report, item.zone),
    ]),
  );
  return {
    title: t(`report.phase.${report.phase}`),
    subtitle: joinDetails(contractReference(format, rental), format.day(report.date)),
    body: html`${[
      partiesSection(format, rental),
      factSection(t('report.state'), [...figureFacts(format, report, unit), allowanceFact(format, agreed)]),
      isReturn && factSection(t('rental.distance.title'), closingFacts(format, agreed, reports)),
      documentSection(
        t('report.zones'),
        grid([t('report.zoneHeading'), t('report.state'), t('field.note'), t('file.photo')], zones, false),
      ),
      await signatureLines(format, rental, report.signatureId, report.signedAt),
      correctionsSection(format, isReturn ? rental.reports : [current], unit),
    ]}`,
  };
}
