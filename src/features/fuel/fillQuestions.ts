import { askEitherOr, askYesNo } from '@/components/overlay/askYesNo';
import { fillsOn } from '@/db/reads/fills';
import type { VehicleRow } from '@/db/schema';
import { fuelsOfVehicle, pumpFiguresOf } from '@/domain/fuel/fillRules';
import { isSameFill, likelyTypo } from '@/domain/fuel/likelyTypo';
import type { PumpFigures } from '@/domain/fuel/pumpFigures';
import { InputReader } from '@/domain/input/inputReader';
import { quantityUnitOf } from '@/domain/measures/units';
import type { FillRecord } from '@/domain/records/schemas';
import { readCached } from '@/store/queries/useLog';
import { currentFormat } from '@/store/selectors';

import { type FillValues, typedFigures } from './fillValues';
import { pumpLabels } from './fuelText';

/** Answers with the values to change, none if the figures stand, or null if the user wants to keep editing. */
export async function askAboutTypo(
  values: FillValues,
  others: FillRecord[],
): Promise<Partial<Record<keyof PumpFigures, string>> | null> {
  const format = currentFormat();
  const { t } = format;
  const { fuel } = values;
  const unit = quantityUnitOf(fuel, format.volumeUnit);
  const recent = others
    .filter((fill) => fill.fuel === fuel)
    .map((fill) => ({
      ...pumpFiguresOf(fill, unit),
      ...((fill.foreign?.currency ?? '') !== values.currency && { total: null }),
    }));
  const typo = likelyTypo(typedFigures(new InputReader(values, format.today)), {
    fuel,
    unit,
    currency: values.currency || format.currency,
    recent,
  });
  if (!typo) return {};

  const [typed, likely] = [format.typed(typo.typed), format.typed(typo.likely, typo.name === 'total' ? 2 : 0)];
  const isTypo = await askEitherOr({
    title: t('fill.typo.title', { likely }),
    text: t('fill.typo.text', { field: pumpLabels(format, fuel)[typo.name], typed }),
    yes: t('fill.typo.use', { likely }),
    no: t('fill.typo.keep', { typed }),
  });
  if (!isTypo) return isTypo === null ? null : {};
  const more = await askAboutTypo({ ...values, [typo.name]: likely }, others);
  return more && { [typo.name]: likely, ...more };
}

/** Answers whether to save it. */
export async function askAboutDouble(fill: FillRecord) {
  const { t, quantity, nearDay } = currentFormat();
  if (
    !(await readCached(fillsOn, { vehicleId: fill.vehicleId, date: fill.date })).some((other) =>
      isSameFill(other, fill),
    )
  )
    return true;
  return askYesNo({
    title: t('fill.double.title'),
    text: t('fill.double.text', { quantity: quantity(fill.quantity, fill.fuel), date: nearDay(fill.date) }),
    yes: t('fill.double.save'),
  });
}

/** For an entry that was moved to a vehicle which takes another fuel. Answers whether to save it. */
export async function askAboutFuel({ fuel }: FillRecord, vehicle: VehicleRow) {
  const { t } = currentFormat();
  return (
    fuelsOfVehicle(vehicle).includes(fuel) ||
    askYesNo({
      title: t('fill.otherFuel.title', { name: vehicle.name }),
      text: t('fill.otherFuel.text', { fuel: t(`fuel.${fuel}`) }),
      yes: t('common.save'),
    })
  );
}
