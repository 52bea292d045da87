import { lazyComponent } from '@/components/layout/lazyComponent';

export default lazyComponent(async () => (await import('@/features/settings/screens/PrivacyScreen')).PrivacyScreen);
