import { isPremium } from '@/domain/account/plan';
import { dayOf } from '@/domain/measures/calendar';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

/** The plan and its end. */
export function usePlanText() {
  const { t, day } = useFormat();
  const entitlement = useStored((state) => state.runtime.entitlement);
  const active = useStored(({ runtime }) => isPremium(runtime.entitlement, runtime.now));
  if (!entitlement) return { active, text: t('premium.free') };
  const plan = t(`premium.plan.${entitlement.plan}`);
  const date = entitlement.expiresAt === null ? null : day(dayOf(entitlement.expiresAt));
  return { active, text: !date ? plan : active ? t('premium.until', { plan, date }) : t('premium.ended', { date }) };
}
