import type { Rental } from '@/db/reads/rentals';
import type { ConditionReport } from '@/domain/rentals/contracts';
import { facts, grid, html, inlineImage, type Markup, type Printable } from '@/features/documents';
import { type Format, joinDetails } from '@/i18n/format';

import { allowanceFact, closingFacts, contractTerms, dateTimeText, renterFacts } from '../rentalText';

const section = (title: string, content: Markup) => html`<h2>${title}</h2>${content}`;

const reference = ({ t }: Format, { contract }: Rental) =>
  t('rental.reference', { code: contract.id.slice(0, 8).toUpperCase() });

function parties(format: Format, rental: Rental) {
  const { t } = format;
  const { lessor, vehicle } = rental;
  return section(
    t('rental.parties'),
    facts([
      [t('rental.lessor.role'), [lessor.name, lessor.address].filter(Boolean).join('\n')],
      ...renterFacts(format, rental),
      [
        t('field.vehicle'),
        joinDetails(`${vehicle.make} ${vehicle.model}`.trim() || vehicle.name, vehicle.year, vehicle.plate),
      ],
    ]),
  );
}

function closing(format: Format, rental: Rental) {
  const rows = closingFacts(format, rental);
  return rows.length > 0 && section(format.t('rental.distance.title'), facts(rows));
}

const BLANK_SIGNATURE = html`<div class="signature"></div>`;

const signatures = ({ t }: Format, { lessor, contract }: Rental, renter = BLANK_SIGNATURE) =>
  html`<div class="signatures">
    <div>${BLANK_SIGNATURE}<p>${joinDetails(t('rental.lessor.role'), lessor.name)}</p></div>
    <div>${renter}<p>${joinDetails(t('rental.renter'), contract.renterName)}</p></div>
  </div>`;

export function contractDocument(format: Format, rental: Rental): Printable {
  const { t, day, money } = format;
  const { contract, instalments, lessor } = rental;
  return {
    title: t('rental.contract'),
    subtitle: joinDetails(reference(format, rental), contract.state === 'cancelled' && t('rental.state.cancelled')),
    body: html`${parties(format, rental)}${section(t('rental.conditions'), facts(contractTerms(format, rental)))}
    ${section(
      t('rental.payments'),
      grid(
        [t('reminder.dueDate'), t('field.amount')],
        instalments.map(({ dueDate, amount }) => [day(dueDate), money(amount)]),
      ),
    )}
    ${closing(format, rental)}${lessor.terms && section(t('rental.lessor.terms'), html`<p>${lessor.terms}</p>`)}${signatures(format, rental)}`,
  };
}

export async function reportDocument(format: Format, rental: Rental, report: ConditionReport): Promise<Printable> {
  const { t } = format;
  const { contract, vehicle } = rental;
  const zones = await Promise.all(
    report.zones.map(async ({ zone, condition, note, photoId }) => [
      t(`report.zone.${zone}`),
      condition === 'ok' ? t('report.condition.ok') : html`<b>${t(`report.condition.${condition}`)}</b>`,
      note,
      photoId && (await inlineImage({ id: photoId }, 'photo')),
    ]),
  );
  const signature = report.signatureId
    ? await inlineImage({ id: report.signatureId, fileType: 'image/png' }, 'signature')
    : undefined;
  const state = facts([
    [t('field.date'), format.day(report.date)],
    [t('field.odometer'), format.distance(report.odometer, vehicle.distanceUnit)],
    [t('report.fuelLevel'), format.percent(report.fuelLevel / 100)],
    allowanceFact(format, rental),
  ]);
  return {
    title: t(`report.phase.${report.phase}`),
    subtitle: joinDetails(reference(format, rental), dateTimeText(format, contract.start)),
    body: html`${parties(format, rental)}${section(t('report.state'), state)}${report.phase === 'return' && closing(format, rental)}
    ${section(t('report.zones'), grid([t('report.zoneHeading'), t('report.state'), t('field.note'), t('file.photo')], zones, false))}${signatures(format, rental, signature)}`,
  };
}
