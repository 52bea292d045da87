import { allVehicles } from '@/db/reads/vehicles';
import { appStore } from '@/store/appStore';
import { startApp } from '@/store/profile/profileLifecycle';
import { prefetchRead } from '@/store/queries/useLog';

import { dashboardFigures, selectDashboardQuery } from './dashboardFigures';

// The database opens, and Home's figures are read, while the router is still loading.
void startApp().then(() => {
  const state = appStore.getState();
  if (!state.account.profileKey) return;
  prefetchRead(dashboardFigures, selectDashboardQuery(state));
  prefetchRead(allVehicles, undefined);
});
