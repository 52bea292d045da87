import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppIcon } from '@/components/display/AppIcon';
import { EntryRow } from '@/components/lists/EntryRow';
import { InputReader } from '@/domain/input/inputReader';
import { TOPIC_ICONS } from '@/features/entries';
import { intervalText, reminderTitle } from '@/features/reminders';
import { readInterval } from '@/features/reminders/deferred';
import { joinDetails } from '@/i18n/format';
import { pieceTitle, swapText } from '@/i18n/workText';
import { useFormat } from '@/store/selectors';

import type { JobValues } from '../jobValues';
import { removePiece } from '../pieceActions';
import { PieceFields, type PieceProps } from './PieceFields';

type Props = PieceProps & { values: JobValues; isOpen: boolean; onToggle: () => void };

export function PieceRow({ values, isOpen, onToggle, ...piece }: Props) {
  const { form, unit, line, sets } = piece;
  const format = useFormat();
  const { t, today } = format;
  const { key, cost, completes } = line;
  const { currency, pieceKeys } = values;
  const title = pieceTitle(format, line);
  const interval =
    line.starts && intervalText(format, readInterval(new InputReader(values, today), unit, false, key), unit);
  const paid = (amount: number) =>
    currency ? format.foreignMoney({ currency, amount, rate: null }) : format.money(amount);

  return (
    <View role="group" aria-label={title}>
      <EntryRow
        icon={TOPIC_ICONS[line.type]}
        title={title}
        detail={joinDetails(
          completes && t('job.completing', { name: reminderTitle(format, completes) }),
          interval && t('job.reminding', { interval }),
          swapText(format, line, sets),
          line.note,
        )}
        figure={cost === null ? <AppIcon name={isOpen ? 'chevron-up' : 'chevron-down'} /> : paid(cost)}
        onPress={onToggle}
      />
      {isOpen && (
        <View className="mx-4 mb-2 rounded-xl border border-line">
          <PieceFields {...piece} />
          <View className="flex-row flex-wrap justify-end gap-2 p-3">
            {pieceKeys.length > 1 && (
              <ActionButton look="danger" label={t('job.removeWork')} onPress={() => removePiece(form, key)} />
            )}
            <ActionButton look="tint" label={t('common.done')} onPress={onToggle} />
          </View>
        </View>
      )}
    </View>
  );
}
