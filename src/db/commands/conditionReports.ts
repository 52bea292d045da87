import { dequal } from 'dequal';

import { Refusal } from '@/domain/records/refusal';
import { type RecordInput, withDefaults } from '@/domain/records/schemas';
import { REPORT_PHASES } from '@/domain/records/vocabulary';
import { BINDING_STATES, type RentalContract } from '@/domain/rentals/contracts';
import { damageKnownAt, newDamageOf } from '@/domain/rentals/damage';
import {
  type BodyZone,
  type ConditionReport,
  isFinalReport,
  reportOfPhase,
  type ZoneState,
} from '@/domain/rentals/reports';
import { momentAfter } from '@/domain/rentals/signatures';

import { deviceValue } from '../deviceState';
import { existingRental, inspectionsOf, type Rental } from '../reads/rentals';
import { existingRow } from '../rows';
import type { Transaction } from '../transaction';
import { changeAttachments, type FileChanges } from './attachments';
import { checkReading, type ReadingOptions } from './checkReading';
import { putWithoutPdf } from './rentalPdfs';
import { refreshCharges } from './rentalSettlement';
import { undoable } from './undo';

/** What has been filled in of a report that isn't saved yet. */
export const reportDraft = <Values>({
  vehicleId,
  contractId,
  phase,
}: Pick<ConditionReport, 'vehicleId' | 'contractId' | 'phase'>) =>
  deviceValue<Values>(`${vehicleId}/${contractId}/${phase}`);

export async function dropReportDrafts(tx: Transaction, { id, vehicleId }: RentalContract) {
  for (const phase of REPORT_PHASES) await reportDraft({ vehicleId, contractId: id, phase }).write(tx.db, null);
}

async function putReport(
  tx: Transaction,
  { contract, reports }: Rental,
  report: ConditionReport,
  options?: ReadingOptions,
) {
  const other = reports.find(({ phase }) => phase !== report.phase);
  const isReturn = report.phase === 'return';
  if (other && (isReturn ? report.odometer < other.odometer : report.odometer > other.odometer)) {
    throw new Refusal({ code: isReturn ? 'odometerLow' : 'odometerHigh', reading: other, sameDay: false });
  }
  await checkReading(tx, 'report', report, options);
  await putWithoutPdf(tx, 'report', report);
  // The contract's PDF states the distance driven.
  if (contract.pdfId) await putWithoutPdf(tx, 'contract', contract);
  await refreshCharges(tx, report.contractId);
}

/** A zone with known damage that the report calls OK is marked repaired. */
export async function saveReport(
  tx: Transaction,
  entered: Omit<RecordInput<'report'>, 'createdAt'>,
  files: FileChanges,
  options?: ReadingOptions,
) {
  const rental = await existingRental(tx.db, entered.contractId);
  const before = rental.reports.find(({ id }) => id === entered.id);
  if (before && isFinalReport(before, rental.reports)) throw new Refusal({ code: 'reportSigned' });
  if (!before && !BINDING_STATES.includes(rental.contract.state)) throw new Refusal({ code: 'contractClosed' });

  const now = momentAfter(rental, tx.now);
  const report = withDefaults('report', { ...before, ...entered, createdAt: before?.createdAt ?? now });
  const known = damageKnownAt(rental, report.phase);
  const isRepaired = ({ zone, condition }: ZoneState) =>
    condition === 'ok'
      ? known.some((damage) => damage.zone === zone)
      : !!before?.repairedZones.includes(zone) &&
        before.zones.some((item) => item.zone === zone && item.condition !== 'ok');
  const marks = {
    newZones: newDamageOf(rental, report).map(({ zone }) => zone),
    repairedZones: report.zones.filter(isRepaired).map(({ zone }) => zone),
    signedAt: report.signatureId ? now : null,
  };
  // A checkout that is filled in late comes before its return, also on the same day.
  const precedesReturn = report.phase === 'checkout' && reportOfPhase(rental.reports, 'return')?.date === report.date;
  await putReport(tx, rental, { ...report, ...marks }, precedesReturn ? { earlierThatDay: true } : options);
  await changeAttachments(tx, report, files);
  await reportDraft(report).write(tx.db, null);
}

export type ReportFigures = Pick<ConditionReport, 'date' | 'odometer' | 'fuelLevel'>;

const figuresOf = ({ date, odometer, fuelLevel }: ReportFigures) => ({ date, odometer, fuelLevel });

/** The corrected figures count from now on, and what was signed stays beside them. */
export const correctReport = (
  tx: Transaction,
  corrected: ReportFigures & { id: string },
  note: string,
  options?: ReadingOptions,
) =>
  undoable(tx, async () => {
    const report = await existingRow(tx.db, 'report', corrected.id);
    const [before, after] = [figuresOf(report), figuresOf(corrected)];
    if (!note && dequal(before, after)) return;
    const rental = await existingRental(tx.db, report.contractId);
    const corrections = [...report.corrections, { at: momentAfter(rental, tx.now), note, before }];
    await putReport(tx, rental, { ...report, ...after, corrections }, options);
    // The return's PDF lists the checkout's corrections too.
    const back = reportOfPhase(rental.reports, 'return');
    if (back?.pdfId && back.id !== report.id) await putWithoutPdf(tx, 'report', back);
  });

export const markRepaired = (tx: Transaction, vehicleId: string, zone: BodyZone) =>
  undoable(tx, async () => {
    const latest = await existingRow(tx.db, 'report', (await inspectionsOf(tx.db, vehicleId)).at(-1)?.id ?? '');
    await tx.put('report', [{ ...latest, repairedZones: [...new Set([...latest.repairedZones, zone])] }]);
  });
