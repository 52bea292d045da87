import { askChoice } from '@/components/overlay/askChoice';
import { checkFileSize } from '@/domain/files/fileType';
import { pickDocument, pickPhoto } from '@/lib/files/pickFile';
import { storeOnDevice } from '@/store/profile/storedFiles';
import { currentFormat } from '@/store/selectors';

const ICONS = { camera: 'camera-outline', library: 'images-outline', pdf: 'document-outline' } as const;

/** Lets the user take or pick a file, and keeps it on the device. Null if they cancel. */
export async function askForFile(title: string, withPdf: boolean) {
  const { t } = currentFormat();
  const sources = (['camera', 'library', 'pdf'] as const).filter((source) => withPdf || source !== 'pdf');
  const source = (
    await askChoice(
      title,
      sources.map((value) => ({ value, icon: ICONS[value], label: t(`file.source.${value}`) })),
    )
  )?.value;
  if (!source) return null;
  const picked = await (source === 'pdf' ? pickDocument('application/pdf', checkFileSize) : pickPhoto(source));
  return picked && storeOnDevice(picked);
}
