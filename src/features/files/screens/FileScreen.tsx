import { useLocalSearchParams } from 'expo-router';
import { ActivityIndicator, ScrollView } from 'react-native';

import { GlyphButton } from '@/components/buttons';
import { NothingHere } from '@/components/messages';
import { MissingPage, Page } from '@/components/Page';
import { StoredImage, useFileUri } from '@/components/StoredImage';
import { FILE_EXTENSIONS } from '@/domain/fileType';
import { recordId } from '@/domain/records';
import { FILE_TYPES, isOneOf } from '@/domain/vocabulary';
import { saveToPhotoLibrary } from '@/lib/photoLibrary';
import { shareFile } from '@/lib/shareFile';
import { attempt } from '@/providers/attempt';
import { flash } from '@/providers/toast';
import { fileContent, type FileRef } from '@/store/files';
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
    flash(t('file.savedToLibrary'));
  };
  const actions = uri && (
    <>
      {!isPdf && saveToPhotoLibrary && (
        <GlyphButton icon="download-outline" label={t('file.saveToLibrary')} onPress={() => attempt(saveCopy)} />
      )}
      <GlyphButton icon="share-outline" label={t('common.share')} onPress={() => attempt(share)} />
    </>
  );

  return (
    <Page title={title} actions={actions} banded>
      {uri === undefined && <ActivityIndicator aria-label={t('common.loading')} className="mt-10" />}
      {uri === null && <NothingHere icon="cloud-offline-outline" title={title} text={t('refusal.fileMissing')} />}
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
