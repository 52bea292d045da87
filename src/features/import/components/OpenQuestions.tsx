import { View } from 'react-native';

import { ChipChoice, type Choice } from '@/components/controls/ChipChoice';
import { AppText } from '@/components/display/AppText';
import type { Answers, Question } from '@/domain/import/model';
import { DISTANCE_UNITS, VOLUME_UNITS } from '@/domain/records/vocabulary';
import { useFormat } from '@/store/selectors';

import { type DraftProps, presumedAnswers } from '../importDraft';

type AskProps<T> = { label: string; options: Choice<T>[]; value: T; onChange: (value: T) => void };

function Ask<T>(props: AskProps<T>) {
  return (
    <View className="mx-4 gap-1 border-b border-line pb-2 pt-3">
      <AppText weight="strong">{props.label}</AppText>
      <ChipChoice {...props} />
    </View>
  );
}

/** Only what the file leaves open. */
export function OpenQuestions({ draft, onChange }: DraftProps) {
  const { t } = useFormat();
  const { log, plan, answers, choices } = draft;
  const volumes = VOLUME_UNITS.map((value) => ({ value, label: t(`settings.volume.${value}`) }));
  const options: { [Q in Question]: Choice<Answers[Q]>[] } = {
    distanceUnit: DISTANCE_UNITS.map((value) => ({ value, label: t(`settings.distance.${value}`) })),
    volumeUnit: volumes,
    gallon: (['usGal', 'ukGal'] as const).map((value) => ({ value, label: t(`settings.volume.${value}`) })),
    dateOrder: (['dayFirst', 'monthFirst'] as const).map((value) => ({ value, label: t(`import.answer.${value}`) })),
    decimalMark: [
      { value: '.', label: t('import.answer.point') },
      { value: ',', label: t('import.answer.comma') },
    ],
  };
  const known: Partial<Answers> = { ...presumedAnswers(), ...answers };
  return (
    <>
      {(Object.entries(log.questions) as [Question, string][]).map(([question, example]) => (
        <Ask<string | undefined>
          key={question}
          label={t(`import.question.${question}`, { example })}
          options={options[question]}
          value={known[question]}
          onChange={(answer) => onChange({ ...draft, answers: { ...answers, [question]: answer } })}
        />
      ))}
      {log.currency && log.currency !== plan.currency && (
        <Ask
          label={t('import.question.currency', { theirs: log.currency, ours: plan.currency })}
          options={[
            { value: false, label: t('import.answer.toNotes') },
            { value: true, label: t('import.answer.keepAmounts', { ours: plan.currency }) },
          ]}
          value={choices.keepAmounts}
          onChange={(keepAmounts) => onChange({ ...draft, choices: { ...choices, keepAmounts } })}
        />
      )}
    </>
  );
}
