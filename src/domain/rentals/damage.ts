import type { Day } from '../measures/calendar';
import { BODY_ZONES } from '../records/vocabulary';
import type { ConditionReport, ReportPhase, ZoneState } from './reports';

export type KnownDamage = Omit<ZoneState, 'photoId'> & { since: Day };

type Inspection = Pick<ConditionReport, 'date' | 'zones' | 'repairedZones'>;

/** Another condition is new damage, and so is a new note on the same one, such as a second dent. */
export const isNewDamage = ({ zone, condition, note }: Omit<ZoneState, 'photoId'>, known: KnownDamage[]) =>
  condition !== 'ok' &&
  !known.some((damage) => damage.zone === zone && damage.condition === condition && (!note || damage.note === note));

/** Damage is carried on until it is marked repaired. A bare "OK" doesn't end it, since release 1 starts every report so. */
export function damageAfter(reports: Inspection[], before: KnownDamage[] = []) {
  let known = before;
  for (const { date, zones, repairedZones } of reports) {
    const found = zones
      .filter((item) => isNewDamage(item, known))
      .map(({ zone, condition, note }) => ({ zone, condition, note, since: date }));
    const latest = [...found, ...known];
    known = BODY_ZONES.flatMap((zone) =>
      repairedZones.includes(zone) ? [] : (latest.find((damage) => damage.zone === zone) ?? []),
    );
  }
  return known;
}

/** `damageBefore` is what the vehicle's earlier rentals left. */
export type RentalReports = { reports: ConditionReport[]; damageBefore: KnownDamage[] };

export const damageKnownAt = ({ reports, damageBefore }: RentalReports, phase: ReportPhase) =>
  damageAfter(phase === 'return' ? reports.filter((report) => report.phase === 'checkout') : [], damageBefore);

export function newDamageOf(rental: RentalReports, report: ConditionReport) {
  const known = damageKnownAt(rental, report.phase);
  return report.zones.filter((item) => isNewDamage(item, known));
}

/** A signed report keeps the marks that the renter saw. */
export const newZonesOf = (rental: RentalReports, report: ConditionReport) =>
  report.signedAt === null ? newDamageOf(rental, report).map(({ zone }) => zone) : report.newZones;
