import { View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { useStored } from '@/store/appStore';
import { useFormat } from '@/store/selectors';

import { retrySync } from '../retrySync';

/** Lies in the corner of a file's tile while its upload has failed. */
export function UploadRetryButton({ attachmentId }: { attachmentId: string }) {
  const { t } = useFormat();
  const failed = useStored((state) => state.sync.failedFileIds.includes(attachmentId));
  if (!failed) return null;
  return (
    <TouchTarget
      aria-label={t('sync.retryUpload')}
      onPress={retrySync}
      className="absolute bottom-0 left-0 min-w-11 items-start justify-end p-1"
    >
      <View className="rounded-full bg-bad p-1">
        <AppIcon name="refresh" size={16} tone="surface" />
      </View>
    </TouchTarget>
  );
}
