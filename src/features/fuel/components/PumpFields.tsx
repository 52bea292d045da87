import { useWatch } from 'react-hook-form';

import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import type { EntryForm } from '@/components/form/useEntryForm';
import { missingPumpFigure, type PumpFigures } from '@/domain/fuel/pumpFigures';
import { InputReader } from '@/domain/input/inputReader';
import { quantityUnitOf } from '@/domain/measures/units';
import { useFormat } from '@/store/selectors';

import { type FillValues, typedFigures } from '../fillValues';

const MEASURES = { L: 'litre', usGal: 'gallon', ukGal: 'gallon', kWh: 'kWh', kg: 'kg' } as const;

/** Volume, total and unit price: any two give the third. */
export function PumpFields({ form: { control } }: { form: EntryForm<FillValues> }) {
  const format = useFormat();
  const { t } = format;
  const values = useWatch({ control }) as FillValues;
  const measure = MEASURES[quantityUnitOf(values.fuel, format.volumeUnit)];
  const workedOut = missingPumpFigure(typedFigures(new InputReader(values, format.today)));

  const figure = (name: keyof PumpFigures) => ({
    control,
    name,
    ...(workedOut?.name === name && { placeholder: format.typed(workedOut.value, 2), hint: t('fill.workedOut') }),
  });

  return (
    <>
      <NumberField
        {...figure('quantity')}
        label={t(`fill.quantity.${measure === 'gallon' ? 'litre' : measure}`)}
        suffix={format.quantityUnit(values.fuel)}
      />
      {values.payment === 'paid' && (
        <>
          <MoneyField {...figure('total')} label={t('fill.total')} />
          <MoneyField {...figure('unitPrice')} label={t(`fill.pricePer.${measure}`)} />
        </>
      )}
    </>
  );
}
