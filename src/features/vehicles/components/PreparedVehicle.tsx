import { usePreparedFillList } from '@/features/fuel';
import { useLog } from '@/store/queries/useLog';

import { vehicleSummaryOf } from './VehicleSummary';

/** Draws nothing. It keeps a vehicle's figures cached, so that its screen opens in one drawing. */
export function PreparedVehicle({ id }: { id: string }) {
  useLog(vehicleSummaryOf, id);
  usePreparedFillList(id);
  return null;
}
