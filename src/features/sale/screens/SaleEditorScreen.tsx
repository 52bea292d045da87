import { useLocalSearchParams } from 'expo-router';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { correctPurchase, sellVehicle } from '@/db/commands/sale';
import { undoable } from '@/db/commands/undo';
import type { VehicleRow } from '@/db/schema';
import type { Transaction } from '@/db/transaction';
import { fromCents } from '@/domain/measures/units';
import { changedFields } from '@/domain/records/changedFields';
import { saleOf, type VehicleSale } from '@/domain/vehicles/sale';
import { placeOdometerRefusal, readingDefaults, readReading, useFirstAnswer } from '@/features/entries/deferred';
import { writeLog } from '@/store/profile/currentProfile';
import { useVehicle } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { confirmSaleChange } from '../saleActions';

function VehicleSaleForm({ vehicle }: { vehicle: VehicleRow }) {
  const format = useFormat();
  const { t } = format;
  const { id, name, distanceUnit } = vehicle;
  const saved = saleOf(vehicle);
  const bought = { purchaseDate: vehicle.purchaseDate, purchasePrice: vehicle.purchasePrice };
  async function write(tx: Transaction, { sale, purchase }: { sale: VehicleSale; purchase: typeof bought }) {
    await correctPurchase(tx, id, changedFields(bought, purchase));
    await sellVehicle(tx, id, sale, saved);
  }
  const form = useEntryForm({
    defaults: {
      ...readingDefaults(format, vehicle, saved),
      price: format.typed(saved && fromCents(saved.price), 2),
      purchaseDate: bought.purchaseDate ?? '',
      purchasePrice: format.typed(bought.purchasePrice && fromCents(bought.purchasePrice), 2),
    },
    read(input) {
      const { date, odometer } = readReading(input, distanceUnit, false);
      const sale = { date, odometer, price: input.cents('price', { required: true, min: 0 }) ?? 0 };
      const purchase = saved
        ? { purchaseDate: input.day('purchaseDate'), purchasePrice: input.cents('purchasePrice') }
        : bought;
      return { sale, purchase };
    },
    confirm: async (entry) => ((await confirmSaleChange(id, (tx) => write(tx, entry))) ? entry : null),
    save: (entry) => writeLog((tx) => undoable(tx, () => write(tx, entry))),
    onSaved: (undo) => leaveWithMessage(t(saved ? 'common.saved' : 'sale.sold'), undo),
    placeRefusal: (reason) =>
      reason.code === 'endBeforeStart'
        ? { name: 'date' as const, message: t('sale.beforePurchase') }
        : placeOdometerRefusal(reason, distanceUnit),
  });
  const { control } = form;

  return (
    <FormPage form={form} title={saved ? t('sale.correct') : t('sale.title', { name })}>
      <DateTimeField control={control} name="date" label={t('field.date')} />
      <MoneyField
        control={control}
        name="price"
        label={t('sale.price')}
        hint={t('sale.priceHint')}
        autoFocus={!saved}
      />
      <NumberField
        control={control}
        name="odometer"
        label={t('field.odometer')}
        suffix={distanceUnit}
        hint={
          saved || !vehicle.currentOdometer
            ? undefined
            : t('odometer.last', { reading: format.distance(vehicle.currentOdometer, distanceUnit) })
        }
        optional
        onDone={form.submit}
      />
      {saved && (
        <>
          <DateTimeField control={control} name="purchaseDate" label={t('vehicle.purchaseDate')} optional />
          <MoneyField control={control} name="purchasePrice" label={t('vehicle.purchasePrice')} optional />
        </>
      )}
      {!vehicle.archived && <Footnote className="pt-4">{t('sale.about')}</Footnote>}
    </FormPage>
  );
}

export function SaleEditorScreen() {
  const vehicle = useFirstAnswer(useVehicle(useLocalSearchParams<{ id?: string }>().id));
  return vehicle ? <VehicleSaleForm vehicle={vehicle} /> : <MissingPage record={vehicle} />;
}
