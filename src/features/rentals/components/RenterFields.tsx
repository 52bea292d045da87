import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Suggestions } from '@/components/form/Suggestions';
import { TextField } from '@/components/form/TextField';
import type { EntryForm } from '@/components/form/useEntryForm';
import { earlierRenters } from '@/db/reads/rentals';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import type { ContractValues } from '../contractValues';

export function RenterFields({
  form: { control, set },
  suggests,
}: {
  form: EntryForm<ContractValues>;
  suggests: boolean;
}) {
  const { t } = useFormat();
  const typedName = useWatch({ control, name: 'renterName' });
  const [pickedName, setPickedName] = useState<string | null>(null);
  const renters = useLog(earlierRenters, typedName) ?? [];
  const pick = (name: string) => {
    const renter = renters.find(({ renterName }) => renterName === name);
    for (const detail of ['renterName', 'renterLicence', 'renterContact', 'renterAddress'] as const)
      set(detail, renter?.[detail] ?? '');
    setPickedName(name);
  };
  // Nothing shows before the first letters, since the next renter may be looking at the form.
  const names =
    suggests && typedName.trim() && typedName !== pickedName ? renters.map(({ renterName }) => renterName) : [];
  return (
    <>
      <TextField
        control={control}
        name="renterName"
        label={t('rental.renterName')}
        autoCapitalize="words"
        below={<Suggestions names={names} onPick={pick} />}
      />
      <TextField
        control={control}
        name="renterLicence"
        label={t('rental.renterLicence')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="renterContact"
        label={t('rental.renterContact')}
        optional
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="renterAddress"
        label={t('rental.lessor.address')}
        optional
        autoCapitalize="words"
      />
    </>
  );
}
