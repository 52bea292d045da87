import { lazyModule } from '@/components/layout/lazyModule';

/** All that Home's first figures don't need. It loads once they are read, or when another screen opens first. */
export const deferredCode = lazyModule(() => import('./deferredExports'));
