import type { Rental } from '@/db/reads/rentals';
import { BODY_ZONES, REPORT_PHASES } from '@/domain/records/vocabulary';
import { chargeLines } from '@/domain/rentals/charges';
import { receiptsOf } from '@/domain/rentals/ledger';
import { type BodyZone, type ConditionReport, reportOfPhase } from '@/domain/rentals/reports';
import { grid, html, type Printable } from '@/features/documents';
import { type Format, joinDetails, NO_FIGURE } from '@/i18n/format';

import { chargeText, methodText, receiptKindText, settlementFacts } from '../moneyText';
import { allowanceFact, closingFacts, dateTimeText } from '../rentalText';
import { figureFacts } from '../reportText';
import {
  conditionCell,
  contractReference,
  documentSection,
  factSection,
  partiesSection,
  zonePhotos,
} from './documentParts';
import { correctionsSection } from './reportDocument';

async function zoneCell(format: Format, rental: Rental, report: ConditionReport | undefined, zone: BodyZone) {
  const item = report?.zones.find((each) => each.zone === zone);
  if (!report || !item) return NO_FIGURE;
  return html`${conditionCell(format, rental, report, item)}<div>${item.note}</div><div>${await zonePhotos(report, zone)}</div>`;
}

async function beforeAndAfter(format: Format, rental: Rental) {
  const { t } = format;
  const reports = REPORT_PHASES.map((phase) => reportOfPhase(rental.reports, phase));
  const [before, after = []] = reports.map(
    (report) => report && figureFacts(format, report, rental.vehicle.distanceUnit),
  );
  const zones = await Promise.all(
    BODY_ZONES.map(async (zone) => [
      t(`report.zone.${zone}`),
      ...(await Promise.all(reports.map((report) => zoneCell(format, rental, report, zone)))),
    ]),
  );
  return grid(
    ['', ...REPORT_PHASES.map((phase) => t(`report.phase.${phase}`))],
    [...after.map(([label, value], index) => [label, before?.[index]?.[1] ?? NO_FIGURE, value]), ...zones],
    false,
  );
}

/** The renter's final account, with the vehicle before and after. */
export async function closingDocument(format: Format, rental: Rental): Promise<Printable> {
  const { t, money, day } = format;
  const { contract, reports, vehicle } = rental;
  const { sums, outcome } = settlementFacts(format, rental);
  const account = [
    [
      t('rental.conditions'),
      `${dateTimeText(format, contract.start)} – ${dateTimeText(format, contract.end)}`,
      money(contract.price),
    ],
    ...chargeLines(rental).map((line) => {
      const { title, detail } = chargeText(format, rental, line);
      // The first column doesn't wrap, so the host's own words go in the second.
      return [
        line.label ? t(`rental.charge.type.${line.type}`) : title,
        joinDetails(line.label, detail),
        money(line.amount),
      ];
    }),
    ...sums.map(([label, value], index) =>
      index === 0 ? [html`<b>${label}</b>`, '', html`<b>${value}</b>`] : [label, '', value],
    ),
    ...outcome.map(([label, value]) => [html`<b>${label}</b>`, '', html`<b>${value}</b>`]),
  ];
  const received = receiptsOf(rental).map((entry) => [
    day(entry.date),
    joinDetails(receiptKindText(format, entry), methodText(format, entry)),
    money(entry.amount),
  ]);
  return {
    title: t('rental.settle.document'),
    subtitle: joinDetails(contractReference(format, rental), contract.settledOn && day(contract.settledOn)),
    body: html`${[
      partiesSection(format, rental),
      documentSection(t('rental.settle.name'), grid([t('rental.charge.label'), '', t('field.amount')], account)),
      received.length > 0 &&
        documentSection(t('rental.receipt.all'), grid([t('field.date'), t('field.type'), t('field.amount')], received)),
      factSection(t('rental.distance.title'), [
        allowanceFact(format, rental),
        ...closingFacts(format, rental, reports).slice(-2),
      ]),
      html`<div style="break-inside: avoid">${documentSection(t('rental.settle.beforeAfter'), await beforeAndAfter(format, rental))}</div>`,
      correctionsSection(format, reports, vehicle.distanceUnit),
    ]}`,
  };
}
