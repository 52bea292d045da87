import { wallTimeOf } from '@/domain/rentals/contracts';
import { useStored } from '@/store/appStore';

export const useWallTime = () => useStored(({ runtime }) => wallTimeOf(runtime.now));
