import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { extendContract } from '@/db/commands/rentals';
import { isRealDay, plusDays } from '@/domain/measures/calendar';
import { dayPart, timePart } from '@/domain/rentals/contracts';
import { proposedExtension } from '@/domain/rentals/rates';
import { PremiumGate } from '@/features/premium';
import { writeLog } from '@/store/profile/currentProfile';
import { useFormat } from '@/store/selectors';

import { type RentalFormProps, RentalLoader } from '../components/RentalLoader';
import { placePeriodRefusal, readMoment } from '../contractValues';
import { typedCents, typedMetres } from '../rateValues';
import { dateTimeText } from '../rentalText';
import { usePrefill } from '../usePrefill';

function ExtensionForm({ rental: { contract, vehicle } }: RentalFormProps) {
  const format = useFormat();
  const { t } = format;
  const unit = vehicle.distanceUnit;
  const nextDay = { endDay: plusDays(dayPart(contract.end), 1), endTime: timePart(contract.end) };
  const propose = ({ endDay, endTime }: typeof nextDay) => {
    const proposed = isRealDay(endDay) ? proposedExtension(contract, `${endDay}T${endTime}`) : null;
    return {
      addedPrice: typedCents(format, proposed?.addedPrice),
      addedAllowance: typedMetres(format, proposed?.addedAllowance, unit),
    };
  };
  const form = useEntryForm({
    defaults: { ...nextDay, ...propose(nextDay) },
    read: (input) => ({
      end: readMoment(input, 'end'),
      addedPrice: input.cents('addedPrice', { min: 0 }) ?? 0,
      addedAllowance: input.metres('addedAllowance', unit, { min: 0 }) ?? 0,
    }),
    placeRefusal: (reason) => placePeriodRefusal(format, reason),
    save: (extension) => writeLog((tx) => extendContract(tx, contract.id, extension)),
    onSaved: (undo) => leaveWithMessage(t('rental.extend.done'), undo),
  });
  usePrefill(form, propose);
  const { control } = form;
  return (
    <FormPage form={form} title={t('rental.extend.action')}>
      <Footnote className="pt-3">
        {t('rental.extend.intro', { end: dateTimeText(format, contract.end), price: format.money(contract.price) })}
      </Footnote>
      <DateTimeField control={control} name="endDay" label={t('rental.endDay')} future />
      <DateTimeField control={control} name="endTime" label={t('rental.endTime')} mode="time" />
      <MoneyField control={control} name="addedPrice" label={t('rental.extend.price')} optional />
      {contract.allowance !== null && (
        <NumberField
          control={control}
          name="addedAllowance"
          label={t('rental.extend.allowance')}
          suffix={unit}
          optional
        />
      )}
    </FormPage>
  );
}

export function ExtendRentalScreen() {
  return (
    <PremiumGate need="rentals" staysOpen>
      <RentalLoader Form={ExtensionForm} />
    </PremiumGate>
  );
}
