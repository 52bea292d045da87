import type { IconName } from '@/components/display/AppIcon';
import type { PaperType } from '@/domain/maintenance/maintenanceSchemas';
import { TOPIC_ICONS } from '@/features/entries';
import type { Format } from '@/i18n/format';

export const PAPER_ICONS: Record<PaperType, IconName> = {
  registration: 'id-card-outline',
  insurance: TOPIC_ICONS.insurance,
  inspection: TOPIC_ICONS.inspection,
  warranty: 'ribbon-outline',
  other: 'document-text-outline',
};

export const paperTitle = ({ t }: Format, { title, type }: { title: string; type: PaperType }) =>
  title || t(`papers.types.${type}`);
