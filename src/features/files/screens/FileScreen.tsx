import { useLocalSearchParams } from 'expo-router';
import { ActivityIndicator, ScrollView } from 'react-native';

import { tryAction } from '@/components/actions/tryAction';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/display/EmptyState';
import { StoredImage, useFileUri } from '@/components/display/StoredImage';
import { MissingPage } from '@/components/layout/MissingPage';
import { Page } from '@/components/layout/Page';
import { showToastMessage } from '@/components/overlay/toast';
import { FILE_EXTENSIONS, type FileRef } from '@/domain/files/fileType';
import { recordId } from '@/domain/records/fields';
import { FILE_TYPES, isOneOf } from '@/domain/records/vocabulary';
import { saveToPhotoLibrary } from '@/lib/files/photoLibrary';
import { shareFile } from '@/lib/files/shareFile';
import { fileContent } from '@/store/profile/storedFiles';
import { useFormat } from '@/store/selectors';

import { PdfView } from '../components/PdfView';

const safeStem = (name: string) =>
  name
    .replace(/\.\w{1,5}$/, '')
    .replace(/[^\p{L}\p{N} _-]+/gu, '_')
    .slice(0, 60);

function FileViewer({ file, name }: { file: FileRef; name?: string }) {
  const { t } = useFormat();
  const uri = useFileUri(file);
  const isPdf = file.fileType === 'application/pdf';
  const title = name || t(isPdf ? 'file.pdf' : 'file.photo');

  const share = async () =>
    shareFile({
      name: `${safeStem(title)}.${FILE_EXTENSIONS[file.fileType]}`,
      mimeType: file.fileType,
      content: await fileContent(file),
    });
  const saveCopy = async () => {
    if (uri) await saveToPhotoLibrary?.(uri);
    showToastMessage(t('file.savedToLibrary'));
  };
  const actions = uri && (
    <>
      {!isPdf && saveToPhotoLibrary && (
        <IconButton icon="download-outline" label={t('file.saveToLibrary')} onPress={() => tryAction(saveCopy)} />
      )}
      <IconButton icon="share-outline" label={t('common.share')} onPress={() => tryAction(share)} />
    </>
  );

  return (
    <Page title={title} actions={actions} banded>
      {uri === undefined && <ActivityIndicator aria-label={t('common.loading')} className="mt-10" />}
      {uri === null && <EmptyState icon="cloud-offline-outline" title={title} text={t('refusal.fileMissing')} />}
      {uri && isPdf && <PdfView uri={uri} name={title} />}
      {uri && !isPdf && (
        <ScrollView maximumZoomScale={5} contentContainerClassName="flex-1">
          <StoredImage file={file} label={title} fit="contain" />
        </ScrollView>
      )}
    </Page>
  );
}

export function FileScreen() {
  const { id, fileType, name } = useLocalSearchParams<{ id: string; fileType: string; name?: string }>();
  return recordId.safeParse(id).success && isOneOf(FILE_TYPES, fileType) ? (
    <FileViewer file={{ id, fileType }} name={name} />
  ) : (
    <MissingPage record={null} />
  );
}
