import { FlatList } from 'react-native';

import { EmptyState } from '@/components/display/EmptyState';
import { Footnote } from '@/components/display/Footnote';
import { NoticeBox } from '@/components/display/NoticeBox';
import { Page } from '@/components/layout/Page';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { ownershipCosts } from '@/db/reads/ownership';
import { COST_CATEGORIES } from '@/domain/records/vocabulary';
import { PremiumGate } from '@/features/premium';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { OwnershipColumn } from '../components/OwnershipColumn';

const MOST_NAMED = 5;

function VehiclesSideBySide() {
  const { t, today } = useFormat();
  const costs = useLog(ownershipCosts, { today });
  const incomplete = costs?.flatMap(({ vehicle, loggedFrom }) => (loggedFrom ? vehicle.name : [])) ?? [];
  const used = new Set(costs?.flatMap(({ parts }) => parts.map(({ key }) => key)));
  const partKeys = ['loss' as const, ...COST_CATEGORIES.filter((category) => used.has(category))];

  return (
    <Page title={t('ownership.compare')}>
      <ScrollArea>
        {costs?.length === 0 ? (
          <EmptyState icon="car-sport-outline" title={t('vehicle.emptyTitle')} text={t('vehicle.emptyText')} />
        ) : (
          <Footnote className="pt-3">{t('ownership.compareAbout')}</Footnote>
        )}
        {incomplete.length > 0 && (
          <NoticeBox
            text={t('ownership.compareIncomplete', {
              names: incomplete.slice(0, MOST_NAMED).join(', ') + (incomplete.length > MOST_NAMED ? ', …' : ''),
            })}
          />
        )}
        <FlatList
          horizontal
          data={costs && [...costs].sort((a, b) => Number(!a.total) - Number(!b.total))}
          keyExtractor={({ vehicle }) => vehicle.id}
          renderItem={({ item }) => <OwnershipColumn cost={item} partKeys={partKeys} />}
          initialNumToRender={4}
          windowSize={5}
          contentContainerClassName="gap-2 px-4 py-1"
        />
      </ScrollArea>
    </Page>
  );
}

export function OwnershipComparisonScreen() {
  return (
    <PremiumGate need="statistics">
      <VehiclesSideBySide />
    </PremiumGate>
  );
}
