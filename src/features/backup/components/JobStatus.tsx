import { View } from 'react-native';

import { Meter } from '@/components/marks';
import { NoticeBox } from '@/components/messages';
import { useFormat } from '@/store/selectors';

import type { FileJob } from '../useFileJob';

/** For a page's footer. */
export function JobStatus({ job: { progress, message } }: { job: FileJob }) {
  const { t } = useFormat();
  if (progress !== null) return <Meter share={progress} label={t('import.progress')} />;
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
