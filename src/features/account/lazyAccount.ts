import { router } from 'expo-router';

import { tryAction } from '@/components/actions/tryAction';

/** The network and sync code, which someone without an account never loads. */
export const loadSync = () => import('@/store/account/accountSync');
export const loadActions = () => import('./accountActions');

export const openSignIn = () => router.navigate('/sign-in');

export const retrySync = () => tryAction(async () => (await loadSync()).syncAndRetry());
