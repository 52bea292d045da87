import { lazily } from '@/components/lazily';

export default lazily(async () => (await import('@/features/import/screens/BringInScreen')).BringInScreen);
