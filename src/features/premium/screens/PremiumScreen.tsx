import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { leaveScreen } from '@/components/goBack';
import { PREMIUM_NEEDS } from '@/domain/plan';
import { isOneOf } from '@/domain/vocabulary';
import { paywallClosed } from '@/providers/premiumOffer';

import { Paywall } from '../components/Paywall';

export function PremiumScreen() {
  const { need } = useLocalSearchParams<{ need?: string }>();
  useEffect(() => paywallClosed, []);
  return <Paywall need={isOneOf(PREMIUM_NEEDS, need) ? need : undefined} onUnlocked={leaveScreen} />;
}
