import { REPEAT_PERIODS } from '@/domain/records/vocabulary';
import type { Format } from '@/i18n/format';

export const repeatChoices = ({ t }: Format) => REPEAT_PERIODS.map((value) => ({ value, label: t(`repeat.${value}`) }));
