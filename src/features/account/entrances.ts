import { router } from 'expo-router';

import { attempt } from '@/providers/attempt';

/** The network and sync code, which someone without an account never loads. */
export const loadSync = () => import('@/store/accountSync');
export const loadActions = () => import('./accountActions');

export const openSignIn = () => router.navigate('/sign-in');

export const retrySync = () => attempt(async () => (await loadSync()).syncAndRetry());
