import type { ReactNode } from 'react';

import type { Rental } from '@/db/reads/rentals';
import { PremiumGate } from '@/features/premium';

/** The Paywall, unless this contract was out when the plan ended. */
export function RentalGate({ rental, children }: { rental: Rental; children: ReactNode }) {
  return rental.outlivesPlan ? (
    children
  ) : (
    <PremiumGate need="rentals" staysOpen>
      {children}
    </PremiumGate>
  );
}
