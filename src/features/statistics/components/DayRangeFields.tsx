import { useState } from 'react';
import { View } from 'react-native';

import { DateTimeInput } from '@/components/form/DateTimeInput';
import { FieldRow } from '@/components/form/FieldRow';
import { type DayRange, dayRangeFault } from '@/domain/costs/period';
import { isRealDay } from '@/domain/measures/calendar';
import { inputFaultText } from '@/i18n/failureText';
import { useFormat } from '@/store/selectors';

/** The figures keep the last period that made sense while the days are being changed. */
export function DayRangeFields({ range, onChange }: { range: DayRange; onChange: (range: DayRange) => void }) {
  const format = useFormat();
  const { t, today } = format;
  const [typed, setTyped] = useState({ from: range.from, to: range.to });
  const wrong = dayRangeFault(typed, today);
  const error =
    wrong && (wrong.fault === 'endBeforeStart' ? t('refusal.endBeforeStart') : inputFaultText(format, wrong.fault));

  function type(next: DayRange) {
    setTyped(next);
    if (!dayRangeFault(next, today)) onChange(next);
  }

  return (
    <View className="pb-3">
      {(['from', 'to'] as const).map((end) => (
        <FieldRow key={end} label={t(`statistics.period.${end}`)} error={(wrong?.name === end && error) || undefined}>
          <DateTimeInput
            mode="date"
            label={t(`statistics.period.${end}`)}
            value={typed[end]}
            shown={isRealDay(typed[end]) ? format.day(typed[end]) : t('common.choose')}
            latest={today}
            onChange={(day) => type({ ...typed, [end]: day })}
          />
        </FieldRow>
      ))}
    </View>
  );
}
