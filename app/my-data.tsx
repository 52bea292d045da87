import { lazily } from '@/components/lazily';

export default lazily(async () => (await import('@/features/backup/screens/MyDataScreen')).MyDataScreen);
