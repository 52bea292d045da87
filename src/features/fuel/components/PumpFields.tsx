import { useWatch } from 'react-hook-form';

import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import type { EntryForm } from '@/components/form/useEntryForm';
import { missingPumpFigure, type PumpFigures } from '@/domain/fuel/pumpFigures';
import { InputReader } from '@/domain/input/inputReader';
import { useFormat } from '@/store/selectors';

import { type FillValues, typedFigures } from '../fillValues';
import { pumpLabels } from '../fuelText';

/** Volume, total and unit price: any two give the third. */
export function PumpFields({
  form: { control, getValues, set },
  autoFocus,
}: {
  form: EntryForm<FillValues>;
  autoFocus: boolean;
}) {
  const format = useFormat();
  const values = useWatch({ control }) as FillValues;
  const { fuel, currency } = values;
  const workedOut = missingPumpFigure(typedFigures(new InputReader(values, format.today)));

  function dropOfferedPrice() {
    const { quantity, total, unitPrice, isUnitPriceTyped } = getValues();
    if (quantity && total && unitPrice && !isUnitPriceTyped) set('unitPrice', '');
  }
  const figure = (name: keyof PumpFigures) => ({
    control,
    name,
    label: pumpLabels(format, fuel)[name],
    onTyped: name === 'unitPrice' ? () => set('isUnitPriceTyped', true) : dropOfferedPrice,
    ...(workedOut?.name === name && {
      placeholder: format.typed(workedOut.value, 2),
      hint: format.t('fill.workedOut'),
    }),
  });

  return (
    <>
      <NumberField {...figure('quantity')} suffix={format.quantityUnit(fuel)} autoFocus={autoFocus} />
      {values.payment === 'paid' && (
        <>
          <MoneyField {...figure('total')} currency={currency} />
          <MoneyField {...figure('unitPrice')} currency={currency} />
        </>
      )}
    </>
  );
}
