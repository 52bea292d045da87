import type { CostScope } from '@/db/reads/totals';
import type { VehicleRow } from '@/db/schema';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { grid, html, type Printable } from '@/features/documents';
import { type Format, joinDetails } from '@/i18n/format';

import { scopeSubtitle } from './costReport';
import type { MonthlyReport } from './monthlyReport';
import { drivingLines, signedMoney } from './monthlyReportText';

type Context = { scope: CostScope; vehicles: VehicleRow[]; unit: DistanceUnit };

export function monthlyReportDocument(
  format: Format,
  report: MonthlyReport,
  { scope, vehicles, unit }: Context,
): Printable {
  const { t, money } = format;
  const monthName = format.month(report.month);
  const categoryRows = report.categories.map(({ key, amount }) => [t(`category.${key}`), money(amount)]);
  const bold = (...cells: string[]) => cells.map((cell) => html`<b>${cell}</b>`);

  const comparisons = report.comparisons.map(({ month, total, change, moved }) => {
    const rows = moved.map((each) => [
      t(`category.${each.category}`),
      money(each.before),
      money(each.after),
      signedMoney(format, each.change),
    ]);
    const totals = bold(t('statistics.total'), money(total), money(report.total), signedMoney(format, change));
    const headings = [t('field.category'), format.month(month), monthName, t('monthlyReport.change')];
    return html`<h2>${t('monthlyReport.against', { month: format.month(month) })}</h2>${grid(headings, [totals, ...rows])}`;
  });
  const entryRows = report.largest.map(({ date, vehicleId, category, note, amount }) => [
    format.day(date),
    vehicles.find(({ id }) => id === vehicleId)?.name,
    joinDetails(t(`category.${category}`), note),
    money(amount),
  ]);
  const drivingRows = drivingLines(format, report, unit).map(({ month, consumption, distance }) => [
    month,
    consumption,
    distance,
  ]);

  return {
    title: t('monthlyReport.title'),
    subtitle: scopeSubtitle(format, monthName, scope, vehicles),
    body: html`<h2>${t('statistics.byCategory')}</h2>
    ${grid([t('field.category'), t('field.amount')], [...categoryRows, bold(t('statistics.total'), money(report.total))])}
    ${comparisons}
    ${entryRows.length > 0 && html`<h2>${t('monthlyReport.largest')}</h2>${grid([t('field.date'), t('field.vehicle'), t('field.category'), t('field.amount')], entryRows)}`}
    <h2>${t('monthlyReport.driving')}</h2>
    ${grid([t('statistics.period.month'), t('trends.consumption'), t('trends.distance')], drivingRows)}`,
  };
}
