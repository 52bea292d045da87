import { widgetFacts } from '@/db/reads/widgets';
import { storeForWidgets } from '@/lib/device/widgetStorage';
import { appStore } from '@/store/appStore';
import { readLog } from '@/store/profile/currentProfile';
import { currentFormat } from '@/store/selectors';

import { widgetTimelines } from './widgetCards';

let latestRun = 0;
let stored: string | undefined;

export async function refreshWidgets() {
  const run = ++latestRun;
  const format = currentFormat();
  const { account, settings } = appStore.getState();
  const facts = account.profileKey ? await readLog((db) => widgetFacts(db, format.today)) : null;
  // A slow read must not bring back what a sign-out has cleared.
  if (run !== latestRun) return;

  const json = JSON.stringify(widgetTimelines(format, facts, settings.activeVehicleId));
  if (json === stored) return;
  stored = json;
  await storeForWidgets(json).catch((error: unknown) => {
    stored = undefined;
    throw error;
  });
}
