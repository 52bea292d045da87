import type { ComponentType } from 'react';

import { lazyComponent } from '@/components/layout/lazyComponent';
import { contractCount } from '@/db/reads/rentals';
import { useLog } from '@/store/queries/useLog';

// Screens that every owner sees show these, so their code loads only when there is something to draw.

/** Draws nothing, and loads nothing, until there is a contract. */
function forHosts<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const Part = lazyComponent(load);
  return function ForHosts(props: Props) {
    return useLog(contractCount, undefined) ? <Part {...props} /> : null;
  };
}

export const RentalsToday = forHosts(() => import('./components/TodaySection').then((module) => module.TodaySection));

export const VehicleRentalTag = forHosts(() =>
  import('./components/VehicleStageTag').then((module) => module.VehicleStageTag),
);

export const ContractList = lazyComponent(() =>
  import('./components/ContractList').then((module) => module.ContractList),
);
