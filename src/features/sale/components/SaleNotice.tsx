import { NoticeBox } from '@/components/display/NoticeBox';
import type { VehicleRow } from '@/db/schema';
import { saleOf } from '@/domain/vehicles/sale';
import { useFormat } from '@/store/selectors';

import { saleActions } from '../saleActions';

/** Draws nothing for a vehicle that isn't sold. */
export function SaleNotice({ vehicle }: { vehicle: VehicleRow }) {
  const { t, day, money } = useFormat();
  const sale = saleOf(vehicle);
  if (!sale) return null;
  return (
    <NoticeBox
      mood="accent"
      icon="cash-outline"
      text={t('sale.notice', { date: day(sale.date), price: money(sale.price) })}
      actions={saleActions(vehicle).map(({ label, run }) => ({ label, onPress: run }))}
    />
  );
}
