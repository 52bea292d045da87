import type { Format } from '@/i18n/format';

/** For when no vehicle is in use. */
export const noVehicleText = ({ t }: Format, hasArchived: boolean) =>
  hasArchived
    ? { title: t('vehicle.allArchivedTitle'), text: t('vehicle.allArchivedText') }
    : { title: t('vehicle.emptyTitle'), text: t('vehicle.emptyText') };
