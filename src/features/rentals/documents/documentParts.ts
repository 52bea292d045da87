import { PALETTES } from '@/components/theme/palette';
import type { Rental } from '@/db/reads/rentals';
import { rowsById } from '@/db/rows';
import { dayOf } from '@/domain/measures/calendar';
import { newZonesOf } from '@/domain/rentals/damage';
import { type BodyZone, type ConditionReport, photoIdsOf, type ZoneState } from '@/domain/rentals/reports';
import { facts, html, inlineImage, type Markup } from '@/features/documents';
import { type Format, joinDetails } from '@/i18n/format';
import { readLog } from '@/store/profile/currentProfile';

import { contractCode, type RentalFact, renterFacts, renterText } from '../rentalText';

export const documentSection = (title: string, content: Markup) => html`<h2>${title}</h2>${content}`;

/** Left out when there are no facts. */
export const factSection = (title: string, rows: RentalFact[]) =>
  rows.length > 0 && documentSection(title, facts(rows));

export const contractReference = ({ t }: Format, { contract }: Rental) =>
  t('rental.reference', { code: contractCode(contract.id) });

export function partiesSection(format: Format, rental: Rental) {
  const { t } = format;
  const { lessor, vehicle } = rental;
  return factSection(t('rental.parties'), [
    [t('rental.lessor.role'), [lessor.name, lessor.address].filter(Boolean).join('\n')],
    ...renterFacts(format, rental),
    [
      t('field.vehicle'),
      joinDetails(`${vehicle.make} ${vehicle.model}`.trim() || vehicle.name, vehicle.year, vehicle.plate),
    ],
  ]);
}

const BLANK_SIGNATURE = html`<div class="signature"></div>`;

export async function signatureLines(
  format: Format,
  { lessor, contract }: Rental,
  fileId?: string | null,
  signedAt?: number | null,
) {
  const { t, day } = format;
  const drawing = fileId ? await inlineImage({ id: fileId, fileType: 'image/png' }, 'signature') : BLANK_SIGNATURE;
  return html`<div class="signatures" style="break-before: avoid">
    <div>${BLANK_SIGNATURE}<p>${joinDetails(t('rental.lessor.role'), lessor.name)}</p></div>
    <div>${drawing}<p>${joinDetails(t('rental.renter'), renterText(format, contract), signedAt && day(dayOf(signedAt)))}</p></div>
  </div>`;
}

/** Damage that the rental brought stands out, also in black and white. */
export function conditionCell({ t }: Format, rental: Rental, report: ConditionReport, { zone, condition }: ZoneState) {
  if (condition === 'ok') return t(report.repairedZones.includes(zone) ? 'report.repaired' : 'report.condition.ok');
  const name = t(`report.condition.${condition}`);
  if (report.phase === 'checkout') return html`<b>${name}</b>`;
  return newZonesOf(rental, report).includes(zone)
    ? html`<b style="color: ${PALETTES.light.bad}">${joinDetails(name, t('report.new'))}</b>`
    : joinDetails(name, t('report.known'));
}

/** Release 1 removes the photos that it doesn't know of when it edits a report. */
export async function zonePhotos(report: ConditionReport, zone: BodyZone) {
  const files = await readLog((db) => rowsById(db, 'attachment', photoIdsOf(report, zone)));
  const ordered = photoIdsOf(report, zone).flatMap((id) => files.filter((file) => file.id === id));
  return Promise.all(ordered.map(async (file) => html`${await inlineImage(file, 'photo')} `));
}
