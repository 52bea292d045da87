import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/buttons';
import { Glyph } from '@/components/Glyph';
import { NoticeBox } from '@/components/messages';
import { Page, PageFooter, ScrollArea } from '@/components/Page';
import { EntryRow, LinkRow } from '@/components/rows';
import { Footnote } from '@/components/sections';
import { Tap } from '@/components/Tap';
import { Txt } from '@/components/Txt';
import { contractCount } from '@/db/reads/rentals';
import { LIMITS } from '@/domain/limits';
import { isPremium, PREMIUM_NEEDS, type PremiumNeed } from '@/domain/plan';
import type { Entitlement } from '@/domain/records';
import type { Plan } from '@/domain/vocabulary';
import type { PlanOffer } from '@/lib/billing';
import { attempt } from '@/providers/attempt';
import { flash } from '@/providers/toast';
import { appStore, useStored } from '@/store/appStore';
import { billing } from '@/store/entitlement';
import { runtimeChanged } from '@/store/runtime';
import { useFormat } from '@/store/selectors';
import { useLog } from '@/store/useLog';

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
    <Tap
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-xl border px-3 py-2',
        checked ? 'border-accent bg-accent-tint' : 'border-line',
      )}
    >
      <Glyph name={checked ? 'radio-button-on' : 'radio-button-off'} tone={checked ? 'accent' : 'muted'} />
      <View className="flex-1">
        <Txt weight="strong">{t(`premium.plan.${plan}`)}</Txt>
        <Txt size="caption" tone="muted">
          {t(`premium.lasts.${plan}`)}
        </Txt>
      </View>
      {price && <Txt weight="heavy">{price}</Txt>}
    </Tap>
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
  useEffect(() => void attempt(() => billing.getProducts().then(setOffers)), []);

  async function unlockWith(obtain: () => Promise<Entitlement | null>) {
    if (waiting.current) return;
    waiting.current = true;
    const entitlement = await attempt(obtain);
    if (entitlement && isPremium(entitlement, Date.now())) {
      appStore.dispatch(runtimeChanged({ entitlement }));
      flash(t('premium.unlocked'));
      return onUnlocked?.();
    }
    waiting.current = false;
    if (entitlement !== undefined) flash(t('premium.nothingToRestore'), { failed: true });
  }

  return (
    <Page title={t('premium.title')}>
      <ScrollArea>
        <Txt role="heading" size="title" weight="heavy" className="px-4 pb-1 pt-4">
          {t(`premium.reason.${need ?? 'none'}`, { limit: LIMITS.freeVehicles })}
        </Txt>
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
