import { toByteArray } from 'base64-js';
import { useState } from 'react';
import { View } from 'react-native';

import { tryAction } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { Footnote } from '@/components/display/Footnote';
import { StoredImage } from '@/components/display/StoredImage';
import { showOverlay } from '@/components/overlay/overlayStack';
import type { StoredFile } from '@/db/commands/attachments';
import { storeOnDevice } from '@/store/profile/storedFiles';
import { useFormat } from '@/store/selectors';

import { SignatureSurface } from './SignatureSurface';

// Paper-white in both themes, as it will be printed.
const PAD = 'h-[180px] overflow-hidden rounded-lg border border-muted bg-white';

function SigningSheet({ onDone }: { onDone: (dataUrl: string | null) => void }) {
  const { t } = useFormat();
  const [drawing, setDrawing] = useState<string | null>(null);
  const [tries, setTries] = useState(0);
  const startOver = () => {
    setDrawing(null);
    setTries(tries + 1);
  };
  return (
    <View className="gap-2 px-4">
      <View className={PAD}>
        <SignatureSurface key={tries} label={t('report.signature')} onDrawn={setDrawing} />
      </View>
      <ActionButton look="plain" label={t('report.startOver')} onPress={startOver} />
      <ActionButton label={t('common.done')} disabled={!drawing} onPress={() => onDone(drawing)} />
    </View>
  );
}

/** Signing happens in a sheet, where a stroke can't scroll the form. */
export function SignatureField({
  signature,
  onChange,
}: {
  signature: StoredFile | null;
  onChange: (signature: StoredFile | null) => void;
}) {
  const { t } = useFormat();
  const label = t('report.signature');
  const sign = async () => {
    const drawing = await showOverlay<string>('sheet', label, (answer) => <SigningSheet onDone={answer} />);
    if (drawing)
      await tryAction(async () =>
        onChange(await storeOnDevice({ name: '', content: toByteArray(drawing.slice(drawing.indexOf(',') + 1)) })),
      );
  };
  return (
    <>
      <View className="gap-2 px-4">
        {signature && (
          <View className={PAD}>
            <StoredImage file={signature} label={label} fit="contain" />
          </View>
        )}
        <ActionButton
          look="tint"
          icon="pencil-outline"
          label={t(signature ? 'report.removeSignature' : 'report.sign')}
          onPress={signature ? () => onChange(null) : sign}
        />
      </View>
      <Footnote>{t('report.signatureHint')}</Footnote>
    </>
  );
}
