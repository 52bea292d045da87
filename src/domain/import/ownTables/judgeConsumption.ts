import type { FuelUse } from '../../measures/units';

/** Litres, kg or kWh for 100 km: from a moped to a lorry, and from a motorcycle to a van. */
const RANGES = {
  burnt: { possible: [1, 80], usual: [3, 25] },
  electric: { possible: [0.5, 150], usual: [10, 35] },
} as const;

export function judgeConsumption({ quantity, distance }: FuelUse, isElectric: boolean) {
  const figure = (100 * quantity) / distance;
  const isWithin = ([least, most]: readonly [number, number]) => figure >= least && figure <= most;
  const { possible, usual } = RANGES[isElectric ? 'electric' : 'burnt'];
  return isWithin(usual) ? 'usual' : isWithin(possible) ? 'possible' : 'impossible';
}
