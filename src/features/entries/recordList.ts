import type { ReactElement } from 'react';

import type { VehicleRow } from '@/db/schema';

/** One tab of a vehicle's screen. The header scrolls with the list. */
export type RecordListProps = {
  vehicle: VehicleRow;
  header: ReactElement;
  /** Null unless the user is searching. */
  search: string | null;
};
