import type { Db } from '@/db/connection';
import { jobHistory } from '@/db/reads/jobs';
import { costsBy, type CostScope } from '@/db/reads/totals';
import { allVehicles } from '@/db/reads/vehicles';
import type { VehicleRow } from '@/db/schema';
import { sumOfAmounts } from '@/domain/costs/amounts';
import { compareText } from '@/domain/measures/calendar';
import { grid, html, type Printable } from '@/features/documents';
import { type Format, joinDetails, NO_FIGURE } from '@/i18n/format';
import { visitTitle } from '@/i18n/workText';

/** Names the period and the vehicles that a report covers. */
export function scopeSubtitle({ t }: Format, periodName: string, scope: CostScope, vehicles: VehicleRow[]) {
  const vehicle = vehicles.find(({ id }) => id === scope.vehicleId);
  if (vehicle) return joinDetails(periodName, vehicle.name, vehicle.plate);
  const leavesOut = !scope.withArchived && vehicles.some(({ archived }) => archived);
  return joinDetails(periodName, t('vehicle.all'), leavesOut && t('export.withoutArchived'));
}

export async function costReport(db: Db, format: Format, scope: CostScope, periodName: string): Promise<Printable> {
  const { t, money } = format;
  const [all, months, categories, byVehicle, jobs] = await Promise.all([
    allVehicles(db),
    costsBy(db, 'month', scope),
    costsBy(db, 'category', scope),
    scope.vehicleId ? [] : costsBy(db, 'vehicleId', scope),
    jobHistory(db, scope),
  ]);
  months.sort((a, b) => compareText(a.key, b.key));
  const vehicles = new Map(all.map((vehicle) => [vehicle.id, vehicle]));
  const nameOf = (id: string) => joinDetails(vehicles.get(id)?.name, vehicles.get(id)?.plate);

  const totalRow = [html`<b>${t('statistics.total')}</b>`, html`<b>${money(sumOfAmounts(months))}</b>`];
  const jobRows = jobs.map(({ vehicleId, date, type, work, odometer, garage, note, cost }) => [
    format.day(date),
    vehicles.get(vehicleId)?.name,
    odometer !== null && format.distance(odometer, vehicles.get(vehicleId)?.distanceUnit ?? 'km'),
    joinDetails(visitTitle(format, { type, work }), garage, note),
    cost ? money(cost) : NO_FIGURE,
  ]);

  const amounts = (title: string, heading: string, rows: Parameters<typeof grid>[1]) =>
    rows.length > 0 && html`<h2>${title}</h2>${grid([heading, t('field.amount')], rows)}`;
  return {
    title: t('export.reportTitle'),
    subtitle: scopeSubtitle(format, periodName, scope, all),
    body: html`${amounts(t('export.monthlyTotals'), t('statistics.period.month'), [...months.map(({ key, amount }) => [format.month(key), money(amount)]), totalRow])}
    ${amounts(
      t('statistics.byCategory'),
      t('field.category'),
      categories.map(({ key, amount }) => [t(`category.${key}`), money(amount)]),
    )}
    ${amounts(
      t('statistics.byVehicle'),
      t('field.vehicle'),
      byVehicle.map(({ key, amount }) => [nameOf(key), money(amount)]),
    )}
    <h2>${t('export.maintenanceHistory')}</h2>
    ${jobRows.length > 0 ? grid([t('field.date'), t('field.vehicle'), t('field.odometer'), t('field.type'), t('job.cost')], jobRows) : html`<p>${t('job.emptyTitle')}</p>`}`,
  };
}
