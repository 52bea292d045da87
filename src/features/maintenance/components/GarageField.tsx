import { useWatch } from 'react-hook-form';

import { ChipWrap } from '@/components/controls/ChipWrap';
import { PillChip } from '@/components/controls/PillChip';
import { TextField } from '@/components/form/TextField';
import { garageSuggestions } from '@/db/reads/garages';
import { nameKey } from '@/domain/garages/garages';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

import type { JobFormHandle } from '../pieceActions';

const MOST_SUGGESTED = 6;

/** A job joins a saved garage only when the user picks it. A typed name stays a name. */
export function GarageField({ form: { control, set } }: { form: JobFormHandle }) {
  const { t } = useFormat();
  const [typed, garageId] = useWatch({ control, name: ['garage', 'garageId'] });
  const suggested = (useLog(garageSuggestions, undefined) ?? [])
    .filter(({ id, name }) => (id || name !== typed) && (garageId || nameKey(name).includes(nameKey(typed))))
    .slice(0, MOST_SUGGESTED);

  const chips = suggested.length > 0 && (
    <ChipWrap className="pb-1.5">
      {suggested.map(({ id, name }) => {
        const isPicked = !!id && id === garageId;
        const pick = () => {
          set('garage', name);
          set('garageId', id);
        };
        return (
          <PillChip
            key={id ?? name}
            label={name}
            icon={isPicked ? 'checkmark' : undefined}
            highlighted={isPicked}
            onPress={pick}
          />
        );
      })}
    </ChipWrap>
  );
  return (
    <TextField
      control={control}
      name="garage"
      label={t('job.garage')}
      optional
      onTyped={() => set('garageId', null)}
      below={chips}
    />
  );
}
