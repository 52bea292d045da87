import type { Choice } from '@/components/controls/ChipChoice';
import type { Answers, Question } from '@/domain/import/model';
import { DISTANCE_UNITS, VOLUME_UNITS } from '@/domain/records/vocabulary';
import { useFormat } from '@/store/selectors';

import type { DraftProps } from '../importDraft';
import { ChipQuestion } from './ChipQuestion';
import { RateQuestion } from './RateQuestion';

/** Only what the file leaves open. */
export function OpenQuestions({ draft, onChange }: DraftProps) {
  const { t } = useFormat();
  const { log, answers, known, currencies } = draft;
  const volumes = VOLUME_UNITS.map((value) => ({ value, label: t(`settings.volume.${value}`) }));
  const options: { [Q in Question]: Choice<Answers[Q]>[] } = {
    distanceUnit: DISTANCE_UNITS.map((value) => ({ value, label: t(`settings.distance.${value}`) })),
    volumeUnit: volumes,
    gallon: (['usGal', 'ukGal'] as const).map((value) => ({ value, label: t(`settings.volume.${value}`) })),
    dateOrder: log.dateOrders.map((value) => ({ value, label: t(`import.answer.${value}`) })),
    minus: [
      { value: 'cost', label: t('import.answer.cost') },
      { value: 'refund', label: t('import.answer.refund') },
    ],
    priceUnit: (['whole', 'hundredths'] as const).map((value) => ({ value, label: t(`import.answer.${value}`) })),
    decimalMark: [
      { value: '.', label: t('import.answer.point') },
      { value: ',', label: t('import.answer.comma') },
    ],
  };

  return (
    <>
      {(Object.entries(log.questions) as [Question, string][]).map(([question, example]) => (
        <ChipQuestion<string | undefined>
          key={question}
          label={t(`import.question.${question}`, { example })}
          options={options[question]}
          value={known[question]}
          onChange={(answer) => onChange({ answers: { ...answers, [question]: answer } })}
        />
      ))}
      {currencies.map((currency) => (
        <RateQuestion key={currency} currency={currency} draft={draft} onChange={onChange} />
      ))}
    </>
  );
}
