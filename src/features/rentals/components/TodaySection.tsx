import { router } from 'expo-router';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppIcon } from '@/components/display/AppIcon';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { unfinishedRentals } from '@/db/reads/rentalLists';
import { lateAmong, sumOfOpen } from '@/domain/rentals/ledger';
import { inStageOrder, STAGES_NEEDING_HOST } from '@/domain/rentals/stage';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { isAllowedNow, useFormat } from '@/store/selectors';

import { openRental } from '../rentalActions';
import { stageText } from '../rentalText';
import { useWallTime } from '../useWallTime';
import { StageTag } from './StageTag';

const MOST_HANDOVERS = 4;

/** Home's share of what needs the host, across the fleet. What is overdue or on the shown vehicle comes first. */
export function TodaySection({ vehicleId }: { vehicleId: string | null }) {
  const format = useFormat();
  const { t, money, today } = format;
  const rentals = inStageOrder(useLog(unfinishedRentals, { today }) ?? [], useWallTime());
  const needing = rentals.filter(({ stage }) => STAGES_NEEDING_HOST.includes(stage));
  const leading = needing.filter((rental) => rental.stage === 'overdue' || rental.vehicleId === vehicleId);
  const handovers = [...new Set([...leading, ...needing])];
  const late = rentals.flatMap(({ unpaid, archived }) => (archived ? [] : lateAmong(unpaid)));
  if (handovers.length + late.length === 0) return null;
  const openList = () => router.navigate(isAllowedNow('rentals') ? '/rentals' : '/rentals/existing');

  return (
    <>
      <SectionDivider />
      <SectionHeading title={t('rental.today.title')} onPress={openList} />
      {handovers.slice(0, MOST_HANDOVERS).map((rental) => (
        <EntryRow
          key={rental.id}
          icon="key-outline"
          title={t(rental.stage === 'pickUp' ? 'rental.today.pickUp' : 'rental.today.return', {
            vehicle: joinDetails(rental.vehicleName, rental.plate),
          })}
          detail={joinDetails(rental.renterName, stageText(format, rental))}
          figure={<StageTag stage={rental.stage} />}
          onPress={() => openRental(rental.id)}
        />
      ))}
      {handovers.length > MOST_HANDOVERS && (
        <ActionButton look="plain" label={t('rental.today.all', { number: handovers.length })} onPress={openList} />
      )}
      {late.length > 0 && (
        <EntryRow
          icon="cash-outline"
          title={t('rental.today.late', { count: late.length })}
          detail={money(sumOfOpen(late))}
          figure={<AppIcon name="chevron-forward" />}
          onPress={() => router.navigate('/rentals/income')}
        />
      )}
    </>
  );
}
