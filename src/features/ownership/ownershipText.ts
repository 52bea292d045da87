import type { OwnershipCost } from '@/db/reads/ownership';
import type { OwnershipPart } from '@/domain/costs/ownership';
import { monthOf } from '@/domain/measures/calendar';
import { costPerDistance } from '@/domain/measures/units';
import { type Format, joinDetails } from '@/i18n/format';

export const partName = ({ t }: Format, key: OwnershipPart['key']) =>
  key === 'loss' ? t('ownership.loss') : t(`category.${key}`);

/** "Mar 2024 to Mar 2027 · sold" */
export const ownedSpan = ({ t, month }: Format, { from, to, sale }: OwnershipCost) =>
  joinDetails(
    t('ownership.span', { from: month(monthOf(from), 'short'), to: month(monthOf(to), 'short') }),
    sale && t('ownership.sold'),
  );

/** Null without a distance. */
export const distanceRate = ({ price }: Format, { total, distance, vehicle }: OwnershipCost) =>
  distance > 0 ? price(costPerDistance(total, distance, vehicle.distanceUnit), 2) : null;
