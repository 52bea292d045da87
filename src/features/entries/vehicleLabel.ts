import type { VehicleRow } from '@/db/schema';
import { joinDetails } from '@/i18n/format';

type Named = Pick<VehicleRow, 'id' | 'name' | 'plate' | 'archived'>;

/** Its name, and its plate where another vehicle in use has that name too. */
export function vehicleLabel({ id, name, plate }: Named, vehicles: Named[]) {
  const isShared = vehicles.some((other) => other.id !== id && other.name === name && !other.archived);
  return isShared ? { label: joinDetails(name, plate) } : { label: name, detail: plate };
}
