import { tryAction } from '@/components/actions/tryAction';
import { incomeEntries, type IncomeEntry, profitWithDays } from '@/db/reads/rentalIncome';
import { centsCell, type CsvCell, csvTable } from '@/domain/csv/csvTable';
import { grid, html, showDocument } from '@/features/documents';
import { type ChosenScope, periodText } from '@/features/statistics';
import { type Format, joinDetails } from '@/i18n/format';
import { shareFile } from '@/lib/files/shareFile';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

import { methodText, receiptKindText } from '../moneyText';
import { contractCode } from '../rentalText';
import { documentSection } from './documentParts';

// For an accountant. A contract goes by its reference, so that these files hold no renter's details.

const readProfit = ({ scope }: ChosenScope) =>
  readLog((db) => profitWithDays(db, { ...scope, today: currentFormat().today }));

const readIncome = async ({ scope }: ChosenScope) =>
  (await readLog((db) => incomeEntries(db, { ...scope, withArchived: true }))).reverse();

const figureHeadings = ({ t }: Format) => [
  t('rental.profit.days'),
  t('rental.income'),
  t('rental.profit.costs'),
  t('rental.profit.title'),
];

const referenceOf = ({ contractId, reference }: IncomeEntry) => (contractId ? contractCode(contractId) : reference);

function shareCsv(format: Format, title: string, { scope }: ChosenScope, rows: CsvCell[][]) {
  const name = [title, ...new Set([scope.from, scope.to])].join(' ').trim();
  return shareFile({ name: `${name}.csv`, mimeType: 'text/csv', content: csvTable(rows, format.locale) });
}

/** One row a vehicle and no total, so that each column can be summed. */
export const shareProfitCsv = (chosen: ChosenScope) =>
  tryAction(async () => {
    const format = currentFormat();
    const { t } = format;
    const rows = (await readProfit(chosen)).cars.map(({ name, plate, days, income, costs, profit }) => [
      periodText(format, chosen.period),
      name,
      plate,
      { figure: String(days) },
      ...[income, costs, profit].map(centsCell),
      format.currency,
    ]);
    const headings = [
      t('rental.profit.period'),
      t('field.vehicle'),
      t('rental.profit.plate'),
      ...figureHeadings(format),
      t('rental.profit.currency'),
    ];
    await shareCsv(format, t('rental.profit.title'), chosen, [headings, ...rows]);
  });

export const shareIncomeCsv = (chosen: ChosenScope) =>
  tryAction(async () => {
    const format = currentFormat();
    const { t } = format;
    const rows = (await readIncome(chosen)).map((entry) => [
      entry.date,
      entry.vehicleName,
      entry.plate,
      receiptKindText(format, entry),
      methodText(format, entry),
      entry.platform,
      referenceOf(entry),
      ...[entry.amount + (entry.fees ?? 0), entry.fees ?? 0, entry.amount].map(centsCell),
      format.currency,
    ]);
    const headings = [
      t('field.date'),
      t('field.vehicle'),
      t('rental.profit.plate'),
      t('field.type'),
      t('rental.method.label'),
      t('rental.payout.platform'),
      t('rental.payout.reference'),
      t('rental.payout.gross'),
      t('rental.payout.fees'),
      t('rental.income'),
      t('rental.profit.currency'),
    ];
    await shareCsv(format, t('rental.income'), chosen, [headings, ...rows]);
  });

export const showProfitPdf = (chosen: ChosenScope) =>
  tryAction(async () => {
    const format = currentFormat();
    const { t, money, number, day } = format;
    const { cars, total } = await readProfit(chosen);
    const figures = ({ days, income, costs, profit }: typeof total) => [
      number(days),
      ...[income, costs, profit].map(money),
    ];
    const byVehicle = grid(
      [t('field.vehicle'), ...figureHeadings(format)],
      [
        ...cars.map((car) => [joinDetails(car.name, car.plate), ...figures(car)]),
        [t('rental.settle.total'), ...figures(total)].map((cell) => html`<b>${cell}</b>`),
      ],
      'all',
    );
    const received = (await readIncome(chosen)).map((entry) => [
      day(entry.date),
      joinDetails(entry.vehicleName, entry.plate),
      joinDetails(receiptKindText(format, entry), methodText(format, entry), entry.platform),
      referenceOf(entry),
      money(entry.amount),
    ]);
    await showDocument({
      title: t('rental.profit.document'),
      subtitle: joinDetails(periodText(format, chosen.period), chosen.vehicle?.name ?? t('vehicle.all')),
      body: html`${[
        documentSection(t('rental.profit.byVehicle'), byVehicle),
        html`<p class="quiet">${t('rental.profit.basis')}</p>`,
        received.length > 0 &&
          documentSection(
            t('rental.income'),
            grid(
              [t('field.date'), t('field.vehicle'), t('field.type'), t('rental.payout.reference'), t('field.amount')],
              received,
            ),
          ),
      ]}`,
    });
  });
