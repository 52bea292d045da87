import { v5 } from '../../libraries/uuid';

/** The same inputs give the same id on every device. */
export const derivedId = (...parts: (string | number)[]) => v5(parts.join('/'), v5.URL);

/** An account has one record of each of these kinds. */
export const SINGLETON_IDS = {
  currency: '00000000-0000-4000-8000-000000000001',
  lessor: '00000000-0000-4000-8000-000000000002',
  entitlement: '00000000-0000-4000-8000-000000000003',
  budget: '00000000-0000-4000-8000-000000000004',
} as const;
