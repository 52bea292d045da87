import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { tryAction } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Footnote';
import { NoticeBox } from '@/components/display/NoticeBox';
import { Page } from '@/components/layout/Page';
import { PageFooter } from '@/components/layout/PageFooter';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { EntryRow } from '@/components/lists/EntryRow';
import { LinkRow } from '@/components/lists/LinkRow';
import { showToastMessage } from '@/components/overlay/toast';
import { contractCount } from '@/db/reads/rentals';
import { isPremium, PREMIUM_NEEDS, type PremiumNeed } from '@/domain/account/plan';
import { LIMITS } from '@/domain/records/limits';
import type { Entitlement } from '@/domain/records/schemas';
import type { Plan } from '@/domain/records/vocabulary';
import type { PlanOffer } from '@/lib/account/billing';
import { billing } from '@/store/account/billing';
import { appStore, useStored } from '@/store/appStore';
import { useLog } from '@/store/queries/useLog';
import { runtimeChanged } from '@/store/runtime/runtimeSlice';
import { useFormat } from '@/store/selectors';

import { usePlanText } from '../usePlanText';

const ICONS = {
  vehicles: 'car-sport-outline',
  rentals: 'key-outline',
  statistics: 'trending-up-outline',
  exports: 'share-outline',
} as const;

function PlanOption({
  offer: { plan, price },
  checked,
  onPress,
}: {
  offer: PlanOffer;
  checked: boolean;
  onPress: () => void;
}) {
  const { t } = useFormat();
  return (
    <TouchTarget
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-xl border px-3 py-2',
        checked ? 'border-accent bg-accent-tint' : 'border-line',
      )}
    >
      <AppIcon name={checked ? 'radio-button-on' : 'radio-button-off'} tone={checked ? 'accent' : 'muted'} />
      <View className="flex-1">
        <AppText weight="strong">{t(`premium.plan.${plan}`)}</AppText>
        <AppText size="caption" tone="muted">
          {t(`premium.lasts.${plan}`)}
        </AppText>
      </View>
      {price && <AppText weight="heavy">{price}</AppText>}
    </TouchTarget>
  );
}

function ExistingContracts() {
  const { t } = useFormat();
  return (
    !!useLog(contractCount, undefined) && (
      <LinkRow
        icon="document-text-outline"
        label={t('rental.seeExisting')}
        onPress={() => router.navigate('/rentals/existing')}
      />
    )
  );
}

export function Paywall({ need, onUnlocked }: { need?: PremiumNeed; onUnlocked?: () => void }) {
  const { t } = useFormat();
  const current = usePlanText();
  const ownsLifetime = useStored((state) => state.runtime.entitlement?.plan === 'lifetime');
  const hadPlan = useStored((state) => state.runtime.entitlement !== null);
  const [offers, setOffers] = useState<PlanOffer[]>([]);
  const [plan, setPlan] = useState<Plan>('yearly');
  const waiting = useRef(false);
  useEffect(() => void tryAction(() => billing.getProducts().then(setOffers)), []);

  async function unlockWith(obtain: () => Promise<Entitlement | null>) {
    if (waiting.current) return;
    waiting.current = true;
    const entitlement = await tryAction(obtain);
    if (entitlement && isPremium(entitlement, Date.now())) {
      appStore.dispatch(runtimeChanged({ entitlement }));
      showToastMessage(t('premium.unlocked'));
      return onUnlocked?.();
    }
    waiting.current = false;
    if (entitlement !== undefined) showToastMessage(t('premium.nothingToRestore'), { failed: true });
  }

  return (
    <Page title={t('premium.title')}>
      <ScrollArea>
        <AppText role="heading" size="title" weight="heavy" className="px-4 pb-1 pt-4">
          {t(`premium.reason.${need ?? 'none'}`, { limit: LIMITS.freeVehicles })}
        </AppText>
        {hadPlan && <NoticeBox mood={current.active ? 'good' : 'due'} icon="ribbon-outline" text={current.text} />}
        {need === 'rentals' && <ExistingContracts />}
        {PREMIUM_NEEDS.map((each) => (
          <EntryRow
            key={each}
            icon={ICONS[each]}
            title={t(`premium.adds.${each}.title`)}
            detail={t(`premium.adds.${each}.text`)}
          />
        ))}
        {!ownsLifetime && (
          <View role="radiogroup" aria-label={t('settings.plan')} className="gap-2 px-4 py-2">
            {offers.map((offer) => (
              <PlanOption
                key={offer.plan}
                offer={offer}
                checked={offer.plan === plan}
                onPress={() => setPlan(offer.plan)}
              />
            ))}
          </View>
        )}
        {offers.every(({ price }) => price === null) && <Footnote>{t('premium.noMoney')}</Footnote>}
        <ActionButton look="plain" label={t('premium.restore')} onPress={() => unlockWith(billing.restore)} />
      </ScrollArea>
      {!ownsLifetime && (
        <PageFooter>
          <ActionButton
            label={t(current.active ? 'premium.extend' : 'premium.buy')}
            onPress={() => unlockWith(() => billing.purchase(plan))}
          />
        </PageFooter>
      )}
    </Page>
  );
}
