import { lazily } from '@/components/lazily';

export default lazily(() =>
  import('@/features/rentals/screens/RentalEditorScreen').then((module) => module.RentalEditorScreen),
);
