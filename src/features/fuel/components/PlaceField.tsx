import { useWatch } from 'react-hook-form';

import { Suggestions } from '@/components/form/Suggestions';
import { TextField } from '@/components/form/TextField';
import type { EntryForm } from '@/components/form/useEntryForm';
import { recentFills } from '@/db/reads/fills';
import { distinctNames } from '@/db/reads/search';
import { lastTariffAt } from '@/domain/fuel/fillHabits';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import type { FillValues } from '../fillValues';
import { wordingOf } from '../fuelText';

/** For electricity, a place brings its last price along. */
export function PlaceField({ form, isNew }: { form: EntryForm<FillValues>; isNew: boolean }) {
  const { t, typed } = useFormat();
  const { control, getValues, set } = form;
  const [vehicleId, fuel] = useWatch({ control, name: ['vehicleId', 'fuel'] });
  const recent = useLog(recentFills, vehicleId)?.filter((fill) => wordingOf(fill.fuel) === wordingOf(fuel)) ?? [];

  function offerTariff(place: string) {
    const { isUnitPriceTyped, total, currency } = getValues();
    if (isNew && fuel === 'electricity' && !isUnitPriceTyped && !total && !currency)
      set('unitPrice', typed(lastTariffAt(place, recent)));
  }
  function pick(place: string) {
    set('station', place);
    offerTariff(place);
  }

  return (
    <TextField
      control={control}
      name="station"
      label={t(`${wordingOf(fuel)}.station`)}
      optional
      onTyped={offerTariff}
      below={
        <Suggestions
          names={distinctNames(
            recent.map(({ station }) => station),
            4,
          )}
          onPick={pick}
        />
      }
    />
  );
}
