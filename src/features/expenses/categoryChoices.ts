import { COST_CATEGORIES } from '@/domain/records/vocabulary';
import { TOPIC_ICONS } from '@/features/entries';
import type { Format } from '@/i18n/format';

export const categoryChoices = ({ t }: Format) =>
  COST_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`), icon: TOPIC_ICONS[value] }));
