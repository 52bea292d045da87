import { lazyModule } from '@/components/layout/lazyModule';

export const linePlotCode = lazyModule(() => import('./LinePlot'));

export const LazyLinePlot = linePlotCode.component((code) => code.LinePlot);
