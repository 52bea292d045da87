import { contractCount } from '@/db/reads/rentals';
import { deferredCode } from '@/deferred/deferredCode';
import { useLog } from '@/store/queries/useLog';

const TodaySection = deferredCode.component((code) => code.TodaySection);

/** Home's section for hosts. Without a contract, Home doesn't wait for its code. */
export function RentalsToday({ vehicleId }: { vehicleId: string | null }) {
  return useLog(contractCount, undefined) ? <TodaySection vehicleId={vehicleId} /> : null;
}
