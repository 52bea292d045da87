import { tryAction } from '@/components/actions/tryAction';
import { syncAndRetry } from '@/store/account/accountSync';

export const retrySync = () => tryAction(syncAndRetry);
