import type { Envelope } from '../records/envelope';
import { traitsOf } from '../records/traits';

/** The record that this one is deleted, put back and moved with. */
export function parentIdOf({ kind, data }: Pick<Envelope, 'kind' | 'data'>) {
  const field: string | null = traitsOf(kind).parent;
  return (field && (data as Record<string, string | null> | null)?.[field]) || null;
}

/** The same version on another vehicle. */
export const onVehicle = <Version extends Envelope>(version: Version, vehicleId: string): Version => ({
  ...version,
  vehicleId,
  data: version.data && { ...version.data, vehicleId },
});
