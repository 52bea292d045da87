import { View } from 'react-native';

import { NoticeBox } from '@/components/display/NoticeBox';
import { ProgressBar } from '@/components/display/ProgressBar';
import { useFormat } from '@/store/selectors';

import type { FileTask } from '../useFileTask';

/** For a page's footer. */
export function FileTaskStatus({ job: { progress, message } }: { job: FileTask }) {
  const { t } = useFormat();
  if (progress !== null) return <ProgressBar share={progress} label={t('import.progress')} />;
  if (!message) return null;
  return (
    <View aria-live="polite" className="-mx-4 -my-2">
      <NoticeBox
        text={message.text}
        mood={message.failed ? 'bad' : 'good'}
        icon={message.failed ? 'alert-circle-outline' : 'checkmark-circle-outline'}
      />
    </View>
  );
}
