import { recentFills } from '@/db/reads/fills';
import { useLog } from '@/store/queries/useLog';

/** Keeps the vehicle's habits cached, so that the fuel form opens without waiting for them. */
export function usePreparedFillForm(vehicleId = '') {
  useLog(recentFills, vehicleId);
}
