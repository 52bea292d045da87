import { dequal } from 'dequal';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { leaveWithMessage, withPremiumOffer } from '@/components/actions/tryAction';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { MoreFields } from '@/components/form/MoreFields';
import { NumberField } from '@/components/form/NumberField';
import { SheetField } from '@/components/form/SheetField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { askYesNo } from '@/components/overlay/askYesNo';
import { previewWrite } from '@/db/commands/previewWrite';
import { saveContract } from '@/db/commands/rentals';
import { undoable } from '@/db/commands/undo';
import { allRentalRates, existingRental, rentalById } from '@/db/reads/rentals';
import type { Transaction } from '@/db/transaction';
import { PAYMENT_SCHEDULES } from '@/domain/records/vocabulary';
import { isMovable } from '@/domain/rentals/contracts';
import { RATE_NAMES, type RentalRates } from '@/domain/rentals/rates';
import { signedContract } from '@/domain/rentals/signatures';
import { EntryLoader, type EntryProps, useChosenVehicle, useFirstAnswer } from '@/features/entries/deferred';
import { PremiumGate } from '@/features/premium';
import { type Format, joinDetails } from '@/i18n/format';
import { currentProfile } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import { FreeVehicleField } from '../components/FreeVehicleField';
import { RateFields } from '../components/RateFields';
import { RenterFields } from '../components/RenterFields';
import { contractDefaults, daysEntered, placePeriodRefusal, prefilledTerms, readContract } from '../contractValues';
import { usePrefill } from '../usePrefill';

/** Says first if the edit makes a charge, or takes the renter's signature away. */
async function confirmEdit({ t, money }: Format, id: string, write: (tx: Transaction) => Promise<unknown>) {
  const [before, after] = await withPremiumOffer(async () =>
    previewWrite(await currentProfile().logbook, async (tx) => {
      const stored = await rentalById(tx.db, id);
      await write(tx);
      return [stored, await existingRental(tx.db, id)] as const;
    }),
  );
  if (!before) return true;
  const charge = after.charges.find((each) => !before.charges.some((earlier) => dequal(earlier, each)));
  const effects = [
    charge && t('rental.priceAgreed', { price: money(after.contract.price), amount: money(charge.amount) }),
    signedContract(before.contract) && !signedContract(after.contract) && t('rental.signAgain'),
  ].filter(Boolean);
  return (
    effects.length === 0 ||
    askYesNo({ title: t('rental.changeSigned'), text: effects.join('\n'), yes: t('common.save') })
  );
}

function RentalForm({ id, saved, vehicle, fleetRates }: EntryProps<'contract'> & { fleetRates: RentalRates[] }) {
  const format = useFormat();
  const { t } = format;
  const vehicleOf = useChosenVehicle(vehicle);
  const unitOf = (vehicleId: string) => vehicleOf(vehicleId).distanceUnit;
  const ratesOf = (vehicleId: string) => fleetRates.find((rates) => rates.vehicleId === vehicleId) ?? null;

  const form = useRecordForm({
    kind: 'contract',
    saved,
    defaults: contractDefaults(format, vehicle, saved, ratesOf(vehicle.id)),
    read: (input) => ({ id, ...readContract(input, unitOf(input.values.vehicleId)) }),
    placeRefusal: (reason) =>
      reason.code === 'belowPaid'
        ? { name: 'price' as const, message: t('refusal.belowPaid') }
        : placePeriodRefusal(format, reason),
    confirmWrite: saved ? (write) => confirmEdit(format, id, write) : undefined,
    write: (tx, contract) => undoable(tx, () => saveContract(tx, contract)),
    onSaved: (undo) =>
      saved ? leaveWithMessage(t('common.saved'), undo) : router.replace({ pathname: '/rentals/[id]', params: { id } }),
  });
  usePrefill(form, (values, own) =>
    saved ? {} : prefilledTerms(format, values, ratesOf(values.vehicleId), unitOf(values.vehicleId), own),
  );
  const { control } = form;
  const unit = unitOf(useWatch({ control, name: 'vehicleId' }));
  const days = useWatch({ control, compute: daysEntered });
  const hasRates = useWatch({ control, name: RATE_NAMES }).some(Boolean);

  return (
    <FormPage form={form} title={t(saved ? 'rental.edit' : 'rental.add')}>
      <RenterFields form={form} suggests={!saved} />
      <DateTimeField control={control} name="startDay" label={t('rental.startDay')} future />
      <DateTimeField control={control} name="startTime" label={t('rental.startTime')} mode="time" />
      <DateTimeField control={control} name="endDay" label={t('rental.endDay')} future />
      <DateTimeField control={control} name="endTime" label={t('rental.endTime')} mode="time" />
      <FreeVehicleField control={control} contractId={id} fixed={!!saved && !isMovable(saved)} />
      <MoneyField
        control={control}
        name="price"
        label={t('rental.price')}
        hint={joinDetails(t('rental.priceHint'), days > 0 && t('rental.days', { count: days }))}
      />
      <MoneyField control={control} name="deposit" label={t('rental.deposit')} optional />
      <NumberField
        control={control}
        name="allowance"
        label={t('rental.allowance')}
        suffix={unit}
        placeholder={t('rental.unlimited')}
      />
      <SheetField
        control={control}
        name="schedule"
        label={t('rental.schedule.label')}
        options={PAYMENT_SCHEDULES.map((value) => ({ value, label: t(`rental.schedule.${value}`) }))}
      />
      <MoreFields needed={hasRates}>
        <RateFields form={form} unit={unit} />
      </MoreFields>
    </FormPage>
  );
}

function WithRates(entry: EntryProps<'contract'>) {
  const fleetRates = useFirstAnswer(useLog(allRentalRates, undefined));
  return fleetRates ? <RentalForm {...entry} fleetRates={fleetRates} /> : <MissingPage record={fleetRates} />;
}

export function RentalEditorScreen() {
  return (
    <PremiumGate need="rentals" staysOpen>
      <EntryLoader kind="contract" Form={WithRates} />
    </PremiumGate>
  );
}
