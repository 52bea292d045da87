import type { VehicleRecord } from '../records/schemas';

export type VehicleSale = NonNullable<VehicleRecord['sale']>;

/** An older app un-archives a vehicle without knowing of its sale, which then no longer holds. */
export const saleOf = ({ archived, sale }: Pick<VehicleRecord, 'archived' | 'sale'>) => (archived ? sale : null);
