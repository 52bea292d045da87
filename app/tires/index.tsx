import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(() => import('@/features/tires/screens/TiresScreen').then((module) => module.TiresScreen));
