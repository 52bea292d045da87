import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { rentalRatesId, saveRentalRates } from '@/db/commands/rentals';
import { allRentalRates } from '@/db/reads/rentals';
import type { VehicleRow } from '@/db/schema';
import type { RentalRates } from '@/domain/rentals/rates';
import { EntryLoader, type EntryProps, useFirstAnswer } from '@/features/entries/deferred';
import { PremiumGate } from '@/features/premium';
import { joinDetails } from '@/i18n/format';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { RateFields } from '../components/RateFields';
import { rateDefaults, readRates, typedCents, typedMetres } from '../rateValues';

function RatesForm({ vehicle, saved }: { vehicle: VehicleRow; saved: RentalRates | null }) {
  const format = useFormat();
  const { t } = format;
  const unit = vehicle.distanceUnit;
  const form = useRecordForm({
    kind: 'rentalRates',
    saved,
    defaults: {
      ...rateDefaults(format, saved, unit),
      deposit: typedCents(format, saved?.deposit),
      dailyAllowance: typedMetres(format, saved?.dailyAllowance, unit),
    },
    read: (input) => ({
      id: saved?.id ?? rentalRatesId(vehicle.id),
      vehicleId: vehicle.id,
      ...readRates(input, unit),
      deposit: input.cents('deposit', { min: 0 }) || null,
      dailyAllowance: input.metres('dailyAllowance', unit),
    }),
    write: saveRentalRates,
    onSaved: () => leaveWithMessage(t('common.saved')),
  });
  return (
    <FormPage form={form} title={t('rental.rates.title')}>
      <Footnote className="pt-3">
        {t('rental.rates.intro', { vehicle: joinDetails(vehicle.name, vehicle.plate) })}
      </Footnote>
      <RateFields form={form} unit={unit} />
      <MoneyField control={form.control} name="deposit" label={t('rental.deposit')} optional />
      <NumberField
        control={form.control}
        name="dailyAllowance"
        label={t('rental.rates.dailyAllowance')}
        suffix={unit}
        placeholder={t('rental.unlimited')}
      />
    </FormPage>
  );
}

function VehicleRates({ vehicle }: EntryProps<'rentalRates'>) {
  const rates = useFirstAnswer(useLog(allRentalRates, undefined));
  if (!rates) return <MissingPage record={rates} />;
  return <RatesForm vehicle={vehicle} saved={rates.find(({ vehicleId }) => vehicleId === vehicle.id) ?? null} />;
}

export function RentalRatesScreen() {
  return (
    <PremiumGate need="rentals" staysOpen>
      <EntryLoader kind="rentalRates" Form={VehicleRates} />
    </PremiumGate>
  );
}
