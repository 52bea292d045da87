import { useState } from 'react';
import { View } from 'react-native';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { NoticeBox } from '@/components/display/NoticeBox';
import { StoredImage } from '@/components/display/StoredImage';
import type { StoredFile } from '@/db/commands/attachments';
import { UploadRetryButton } from '@/features/account/deferred';
import { failureText } from '@/i18n/failureText';
import { useFormat } from '@/store/selectors';

import { askForFile } from '../askForFile';
import { openFile, type ShownFile } from '../openFile';

function FileTile({ file, onRemove }: { file: ShownFile; onRemove?: () => void }) {
  const { t } = useFormat();
  const isPdf = file.fileType === 'application/pdf';
  const name = file.name || t(isPdf ? 'file.pdf' : 'file.photo');
  const caption = (
    <>
      <AppIcon name={isPdf ? 'document-text-outline' : 'image-outline'} size={28} tone="accent" />
      <AppText size="tiny" tone="muted" numberOfLines={1} className="max-w-full px-1">
        {name}
      </AppText>
    </>
  );
  return (
    <View>
      <TouchTarget
        aria-label={t('file.open', { name })}
        onPress={() => openFile(file)}
        className="h-24 w-24 items-center justify-center overflow-hidden rounded-lg bg-accent-tint"
      >
        {isPdf ? caption : <StoredImage file={file} standIn={caption} />}
      </TouchTarget>
      <UploadRetryButton attachmentId={file.id} />
      {onRemove && (
        <TouchTarget
          aria-label={t('file.remove', { name })}
          onPress={onRemove}
          className="absolute right-0 top-0 min-w-11 items-end p-1"
        >
          <View className="rounded-full bg-ink p-0.5">
            <AppIcon name="close" size={16} tone="surface" />
          </View>
        </TouchTarget>
      )}
    </View>
  );
}

type Props = {
  files: StoredFile[];
  /** Without it the files can only be opened. */
  onChange?: (files: StoredFile[]) => void;
  addLabel?: string;
  withPdf?: boolean;
  most?: number;
};

export function FileTiles({ files, onChange, addLabel = '', withPdf = false, most = Infinity }: Props) {
  const format = useFormat();
  const [failure, setFailure] = useState<string | null>(null);
  const add = () => {
    setFailure(null);
    askForFile(addLabel, withPdf).then(
      (file) => file && onChange?.([...files, file]),
      (error: unknown) => setFailure(failureText(format, error)),
    );
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-2 px-4 py-3">
        {files.map((file) => (
          <FileTile
            key={file.id}
            file={file}
            onRemove={onChange && (() => onChange(files.filter(({ id }) => id !== file.id)))}
          />
        ))}
        {onChange && files.length < most && (
          <TouchTarget
            onPress={add}
            className="min-h-16 max-w-full grow basis-28 flex-row items-center justify-center gap-2 rounded-lg border border-dashed border-muted bg-band p-3"
          >
            <AppIcon name="camera-outline" />
            <AppText size="small" tone="muted" className="shrink">
              {addLabel}
            </AppText>
          </TouchTarget>
        )}
      </View>
      {failure && <NoticeBox mood="bad" text={failure} />}
    </>
  );
}
