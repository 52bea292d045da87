import type { ReportFigures } from '@/db/commands/conditionReports';
import { dayOf } from '@/domain/measures/calendar';
import type { DistanceUnit } from '@/domain/records/vocabulary';
import { type ConditionReport, correctionsOf, type ZoneState } from '@/domain/rentals/reports';
import { type Format, joinDetails } from '@/i18n/format';

import type { RentalFact } from './rentalText';

export const damageText = ({ t }: Format, { zone, condition }: Pick<ZoneState, 'zone' | 'condition'>) =>
  t('report.damageAt', { zone: t(`report.zone.${zone}`), condition: t(`report.found.${condition}`) });

export const figureFacts = (
  { t, day, distance, percent }: Format,
  figures: ReportFigures,
  unit: DistanceUnit,
): RentalFact[] => [
  [t('field.date'), day(figures.date)],
  [t('field.odometer'), distance(figures.odometer, unit)],
  [t('report.fuelLevel'), percent(figures.fuelLevel / 100)],
];

/** Each with its date, what it changed and why. */
export const correctionFacts = (format: Format, report: ConditionReport, unit: DistanceUnit) =>
  correctionsOf(report).map(({ at, note, before, after }): RentalFact => {
    const replaced = new Map(figureFacts(format, before, unit));
    const changes = figureFacts(format, after, unit)
      .filter(([name, value]) => value !== replaced.get(name))
      .map(([name, value]) => format.t('report.correction.change', { name, value, before: replaced.get(name) }));
    return [format.t('report.correction.on', { date: format.day(dayOf(at)) }), joinDetails(...changes, note)];
  });
