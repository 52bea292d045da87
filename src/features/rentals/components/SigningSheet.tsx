import { toByteArray } from 'base64-js';
import { useState } from 'react';
import { View } from 'react-native';

import { tryAction } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { showOverlay } from '@/components/overlay/overlayStack';
import { isSignature } from '@/domain/rentals/signatures';
import { storeOnDevice } from '@/store/profile/storedFiles';
import { currentFormat, useFormat } from '@/store/selectors';

import { notePersonalFile } from '../personalFiles';
import { SignatureSurface } from './SignatureSurface';

// Paper-white in both themes, as it will be printed.
export const SIGNATURE_FRAME = 'h-[180px] overflow-hidden rounded-lg border border-muted bg-white';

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
      <View className={SIGNATURE_FRAME}>
        <SignatureSurface
          key={tries}
          label={t('report.signature')}
          onDrawn={(dataUrl, strokes) => setDrawing(isSignature(strokes) ? dataUrl : null)}
        />
      </View>
      <AppText size="caption" tone="muted" className="text-center">
        {t('report.signHint')}
      </AppText>
      <ActionButton look="plain" label={t('report.startOver')} onPress={startOver} />
      <ActionButton label={t('common.done')} disabled={!drawing} onPress={() => onDone(drawing)} />
    </View>
  );
}

/** Signing happens in a sheet, where a stroke can't scroll the screen. Null if it was dismissed. */
export async function askForSignature() {
  const drawing = await showOverlay<string>('sheet', currentFormat().t('report.signature'), (answer) => (
    <SigningSheet onDone={answer} />
  ));
  if (!drawing) return null;
  const file = await tryAction(() =>
    storeOnDevice({ name: '', content: toByteArray(drawing.slice(drawing.indexOf(',') + 1)) }),
  );
  if (file) notePersonalFile(file);
  return file ?? null;
}
