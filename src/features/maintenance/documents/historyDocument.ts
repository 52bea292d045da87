import type { ServiceHistory } from '@/db/reads/serviceHistory';
import { piecesOf } from '@/domain/maintenance/workPieces';
import { bars, facts, grid, html, type Markup, type Printable } from '@/features/documents';
import { reminderTitle } from '@/features/reminders';
import { type Format, joinDetails } from '@/i18n/format';
import { pieceTitle, swapText, tireAge, tireSetName } from '@/i18n/workText';

export type HistoryChoices = { withPrices: boolean; withNotes: boolean; withInvoices: boolean };

/** An invoice with the name that the history calls it by. */
export type NumberedInvoice = ServiceHistory['invoices'][number] & { label: string };

export const invoiceName = ({ t, day }: Format, { label, name, date }: NumberedInvoice) =>
  joinDetails(label, day(date), name || t('file.photo'));

function identity({ t, distance }: Format, { vehicle, mileage }: ServiceHistory) {
  const odometer = Math.max(vehicle.currentOdometer, mileage.at(-1)?.odometer ?? 0);
  return facts([
    [t('vehicle.make'), vehicle.make],
    [t('vehicle.model'), vehicle.model],
    [t('vehicle.year'), vehicle.year],
    [t('vehicle.plate'), vehicle.plate],
    [t('vehicle.vin'), vehicle.vin],
    [
      t('vehicle.fuelType'),
      joinDetails(t(`fuel.${vehicle.fuel}`), vehicle.secondFuel && t(`fuel.${vehicle.secondFuel}`)),
    ],
    [t('field.odometer'), odometer > 0 && distance(odometer, vehicle.distanceUnit)],
  ]);
}

function mileageBars({ day, distance }: Format, { vehicle, mileage }: ServiceHistory) {
  const highest = Math.max(1, ...mileage.map(({ odometer }) => odometer));
  return bars(
    mileage.map(({ date, odometer }) => ({
      label: day(date),
      share: odometer / highest,
      figure: distance(odometer, vehicle.distanceUnit),
    })),
  );
}

function visitTable(
  format: Format,
  { vehicle, visits, tires }: ServiceHistory,
  { withPrices, withNotes }: HistoryChoices,
  invoices: NumberedInvoice[],
) {
  const { t, day, distance, money } = format;
  const labels = new Map<string, string>();
  for (const { ownerId, label } of invoices) labels.set(ownerId, joinDetails(labels.get(ownerId), label));

  const rows = visits.map((visit) => {
    const { id, date, odometer, marked, garage, note, cost, foreign } = visit;
    const paid = (amount: number) => (foreign ? format.foreignMoney({ ...foreign, amount }) : money(amount));
    const work = piecesOf(visit).map((piece) => {
      const detail = joinDetails(
        swapText(format, piece, tires),
        withNotes && piece.note,
        withPrices && piece.cost !== null && paid(piece.cost),
      );
      return html`<div><b>${pieceTitle(format, piece)}</b> <span class="quiet">${detail}</span></div>`;
    });
    return [
      html`<div class="whole">${day(date)}</div><div class="quiet whole">${odometer !== null && !marked && distance(odometer, vehicle.distanceUnit)}</div>`,
      html`${work}<div class="quiet">${withNotes && note}</div>`,
      html`<div class="roomy">${garage}</div><div class="quiet">${labels.get(id)}</div>`,
      ...(withPrices ? [cost !== null && money(cost)] : []),
    ];
  });
  return grid(
    [t('field.date'), t('job.workDone'), t('job.garage'), ...(withPrices ? [t('job.cost')] : [])],
    rows,
    withPrices,
  );
}

/** `joined` are the invoices that follow it, and `missing` those that couldn't be joined. */
export function historyDocument(
  format: Format,
  history: ServiceHistory,
  choices: HistoryChoices,
  { joined, missing }: Record<'joined' | 'missing', NumberedInvoice[]>,
): Printable {
  const { t, day, distance } = format;
  const { vehicle, mileage, visits, due } = history;
  const unit = vehicle.distanceUnit;
  const tires = history.tires.filter(({ retired }) => !retired);
  const section = (title: string, items: unknown[], content: Markup | Markup[]) =>
    items.length > 0 && html`<h2>${title}</h2>${content}`;

  return {
    title: t('serviceHistory.title'),
    subtitle: joinDetails(`${vehicle.make} ${vehicle.model}`.trim() || vehicle.name, vehicle.plate),
    body: html`${[
      identity(format, history),
      section(t('serviceHistory.mileage'), mileage, mileageBars(format, history)),
      section(
        t('serviceHistory.dueNext'),
        due,
        facts(
          due.map((each) => [
            reminderTitle(format, each),
            joinDetails(
              each.dueDate && day(each.dueDate),
              each.dueOdometer !== null && distance(each.dueOdometer, unit),
            ),
          ]),
        ),
      ),
      section(
        t('tires.title'),
        tires,
        facts(
          tires.map((set) => [
            tireSetName(format, set),
            joinDetails(
              t(`tires.seasons.${set.season}`),
              set.size,
              distance(set.distance, unit),
              tireAge(format, set),
              set.isFitted && t('tires.onCar'),
            ),
          ]),
        ),
      ),
      section(
        t('serviceHistory.visits', { count: visits.length }),
        visits,
        visitTable(format, history, choices, joined),
      ),
      section(
        t('serviceHistory.missing'),
        missing,
        missing.map((invoice) => html`<div>${invoiceName(format, invoice)}</div>`),
      ),
    ]}`,
  };
}
