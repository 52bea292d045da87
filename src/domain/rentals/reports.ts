import type { RecordOf } from '../records/schemas';
import { REPORT_PHASES } from '../records/vocabulary';
import type { RentalContract } from './contracts';

export type ConditionReport = RecordOf<'report'>;
export type ReportPhase = ConditionReport['phase'];
export type ZoneState = ConditionReport['zones'][number];
export type BodyZone = ZoneState['zone'];

export const reportOfPhase = <Report extends { phase: ReportPhase }>(reports: Report[], phase: ReportPhase) =>
  reports.find((report) => report.phase === phase);

/** It stays so when the signature is erased. */
export const isSignedReport = ({ signatureId, signedAt }: ConditionReport) => signatureId !== null || signedAt !== null;

/** Release 1 kept no time of signing. */
export const signingTime = ({ signedAt, createdAt }: ConditionReport) => signedAt ?? createdAt;

/** The contract's reports as they stood when this one was signed. */
export function reportsAsSigned(signed: ConditionReport, reports: ConditionReport[]) {
  const time = signingTime(signed);
  const existed = (report: ConditionReport) =>
    report.id === signed.id || (report.phase === 'checkout' && report.createdAt <= time);
  return reports
    .filter(existed)
    .map((report) => ({ ...report, ...report.corrections.find(({ at }) => at > time)?.before }));
}

/** Such a report only takes dated corrections. A signed return states the distance since the checkout, so it holds that too. */
export const isFinalReport = (report: ConditionReport, reports: ConditionReport[]) =>
  reports.some((each) => isSignedReport(each) && reportsAsSigned(each, reports).some(({ id }) => id === report.id));

/** Each correction with the figures that it brought. */
export const correctionsOf = (report: ConditionReport) =>
  report.corrections.map((correction, index) => ({
    ...correction,
    after: report.corrections[index + 1]?.before ?? report,
  }));

export const photoIdsOf = ({ zones, morePhotos }: ConditionReport, zone?: BodyZone) =>
  [...zones, ...morePhotos].flatMap((item) => (item.photoId && (!zone || item.zone === zone) ? [item.photoId] : []));

/** Null until there are both reports. An empty allowance is unlimited. */
export function rentalDistance({ allowance }: RentalContract, reports: ConditionReport[]) {
  const [start, end] = REPORT_PHASES.map((phase) => reportOfPhase(reports, phase)?.odometer);
  if (start === undefined || end === undefined) return null;
  const driven = Math.max(0, end - start);
  return { start, end, driven, extra: allowance === null ? 0 : Math.max(0, driven - allowance) };
}
