import { askEitherOr } from '@/components/overlay/askYesNo';
import type { Relabelling } from '@/db/commands/vehicles';
import { fillCount } from '@/db/reads/fills';
import type { VehicleRow } from '@/db/schema';
import { replacedFuels } from '@/domain/fuel/fillRules';
import { fromMetres, toMetres } from '@/domain/measures/units';
import type { VehicleRecord } from '@/domain/records/schemas';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

/** Asks whether the earlier entries were meant in a vehicle's new unit or fuel. Null if the user wants to keep editing. */
export async function askToRelabel(
  before: VehicleRow,
  after: Pick<VehicleRecord, 'fuel' | 'secondFuel' | 'distanceUnit'>,
): Promise<Relabelling | null> {
  const { t, distance, number, volumeUnit } = currentFormat();
  const relabel: Relabelling = { distances: false, fuels: [], volumeUnit };

  for (const change of replacedFuels(before, after)) {
    const entries = await readLog((db) => fillCount(db, before.id, change.from));
    if (entries === 0) continue;
    const names = { from: t(`fuel.${change.from}`), to: t(`fuel.${change.to}`), number: number(entries) };
    const wasMeant = await askEitherOr({
      title: t('relabel.fuelTitle', names),
      text: t('relabel.fuelText', names),
      yes: t('relabel.change'),
      no: t('relabel.keep'),
    });
    if (wasMeant === null) return null;
    if (wasMeant) relabel.fuels.push(change);
  }

  const [from, to] = [before.distanceUnit, after.distanceUnit];
  if (from === to || !before.currentOdometer) return relabel;
  const readings = {
    before: distance(before.currentOdometer, from),
    same: distance(toMetres(fromMetres(before.currentOdometer, from), to), to),
    converted: distance(before.currentOdometer, to),
  };
  const distances = await askEitherOr({
    title: t('relabel.unitTitle', { unit: to }),
    text: t('relabel.unitText', readings),
    yes: t('relabel.keepFigures'),
    no: t('relabel.convert'),
  });
  return distances === null ? null : { ...relabel, distances };
}
