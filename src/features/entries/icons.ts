import type { IconName } from '@/components/display/AppIcon';
import type { CostCategory, ReminderType } from '@/domain/records/vocabulary';

export const TOPIC_ICONS: Record<CostCategory | ReminderType | 'charge', IconName> = {
  fuel: 'fuel-pump',
  charge: 'flash-outline',
  insurance: 'shield-checkmark-outline',
  repair: 'build-outline',
  maintenance: 'construct-outline',
  tax: 'business-outline',
  parking: 'parking-sign',
  toll: 'trail-sign-outline',
  finance: 'card-outline',
  cleaning: 'sparkles-outline',
  fines: 'warning-outline',
  other: 'pricetag-outline',
  service: 'construct-outline',
  oil: 'water-outline',
  tires: 'disc-outline',
  brakes: 'stop-circle-outline',
  inspection: 'clipboard-outline',
};
