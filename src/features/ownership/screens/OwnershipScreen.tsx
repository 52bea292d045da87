import { useLocalSearchParams } from 'expo-router';

import { AppIcon } from '@/components/display/AppIcon';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SectionDivider } from '@/components/layout/SectionDivider';
import { EntryRow } from '@/components/lists/EntryRow';
import { ServiceHistoryRow } from '@/features/maintenance';
import { PremiumGate } from '@/features/premium';
import { useLog } from '@/store/queries/useLog';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { OwnershipHeadline } from '../components/OwnershipHeadline';
import { OwnershipParts } from '../components/OwnershipParts';
import { ProjectedValue } from '../components/ProjectedValue';
import { openOwnership } from '../openOwnership';
import { ownershipDetails } from '../ownershipDetails';

function VehicleOwnership() {
  const { t, today } = useFormat();
  const { id: vehicleId } = useLocalSearchParams<{ id: string }>();
  const cost = useLog(ownershipDetails, { vehicleId, today });
  const hasOthers = (useVehicles()?.length ?? 0) > 1;
  if (!cost) return <MissingPage record={cost} />;
  const chevron = <AppIcon name="chevron-forward" />;

  return (
    <Page title={t('ownership.title')}>
      <ScrollArea>
        <OwnershipHeadline cost={cost} />
        <SectionDivider />
        <OwnershipParts cost={cost} />
        {!cost.sale && <ProjectedValue vehicle={cost.vehicle} />}
        <SectionDivider />
        <ServiceHistoryRow vehicleId={vehicleId} />
        {hasOthers && (
          <EntryRow
            icon="git-compare-outline"
            title={t('ownership.compare')}
            figure={chevron}
            onPress={() => openOwnership()}
          />
        )}
      </ScrollArea>
    </Page>
  );
}

export function OwnershipScreen() {
  return (
    <PremiumGate need="statistics">
      <VehicleOwnership />
    </PremiumGate>
  );
}
