import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { paywallClosed } from '@/components/actions/premiumOffer';
import { leaveScreen } from '@/components/layout/leaveScreen';
import { PREMIUM_NEEDS } from '@/domain/account/plan';
import { isOneOf } from '@/domain/records/vocabulary';

import { Paywall } from '../components/Paywall';

export function PremiumScreen() {
  const { need } = useLocalSearchParams<{ need?: string }>();
  useEffect(() => paywallClosed, []);
  return <Paywall need={isOneOf(PREMIUM_NEEDS, need) ? need : undefined} onUnlocked={leaveScreen} />;
}
