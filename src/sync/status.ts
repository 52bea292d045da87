import type { LoginDetails } from '@/domain/account/credentials';

export type SyncStatus = {
  running: boolean;
  /** From 0 to 1, during a sync of several pages. */
  progress: number | null;
  syncedAt: number | null;
  trouble: 'offline' | 'server' | 'deviceFull' | null;
  /** Records and files that exist only on this device, the failed ones included. */
  unsent: number;
  failed: number;
  failedFileIds: string[];
  overQuota: boolean;
  /** Changes that the server is too old to hold. */
  needNewerServer: number;
  /** Whether the account holds something that this app is too old to show. */
  needsNewerApp: boolean;
  /** The names of vehicles that another device has just deleted. They are stored nowhere. */
  deletedVehicles: string[];
  /** Unsent entries that went with such a vehicle. */
  lostEntries: number;
  /** Null until the server has said. */
  login: LoginDetails | null;
};

export const NOT_SYNCED: SyncStatus = {
  running: false,
  progress: null,
  syncedAt: null,
  trouble: null,
  unsent: 0,
  failed: 0,
  failedFileIds: [],
  overQuota: false,
  needNewerServer: 0,
  needsNewerApp: false,
  deletedVehicles: [],
  lostEntries: 0,
  login: null,
};
