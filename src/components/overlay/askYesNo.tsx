import { ScrollView, View } from 'react-native';

import { useFormat } from '@/store/selectors';

import { TouchTarget } from '../controls/TouchTarget';
import { AppText } from '../display/AppText';
import { showOverlay } from './overlayStack';

type Question = { title: string; text?: string; yes: string; no?: string; destructive?: boolean };

function QuestionBody({ text, yes, no, destructive, answer }: Question & { answer: (agreed: boolean) => void }) {
  const { t } = useFormat();
  return (
    <>
      <ScrollView tabIndex={text ? 0 : undefined} contentContainerClassName="px-5 pb-5">
        <AppText size="small" tone="muted" className="text-center">
          {text}
        </AppText>
      </ScrollView>
      <View className="flex-row flex-wrap">
        {[false, true].map((agreed) => (
          <TouchTarget
            key={String(agreed)}
            onPress={() => answer(agreed)}
            className="min-h-[3.25rem] max-w-full grow items-center justify-center border-t border-line px-3 py-2"
          >
            <AppText
              weight="strong"
              tone={!agreed ? 'muted' : destructive ? 'bad' : 'accent'}
              className="max-w-full text-center"
            >
              {agreed ? yes : (no ?? t('common.cancel'))}
            </AppText>
          </TouchTarget>
        ))}
      </View>
    </>
  );
}

/** Null if it was dismissed without an answer. */
export const askEitherOr = (question: Question) =>
  showOverlay<boolean>('dialog', question.title, (answer) => <QuestionBody {...question} answer={answer} />);

export const askYesNo = async (question: Question) => (await askEitherOr(question)) === true;
