import { toByteArray } from 'base64-js';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/buttons';
import { present } from '@/components/overlay/overlayStack';
import { Footnote } from '@/components/sections';
import { StoredImage } from '@/components/StoredImage';
import type { KeptFile } from '@/db/commands/attachments';
import { attempt } from '@/providers/attempt';
import { keepFile } from '@/store/files';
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
  signature: KeptFile | null;
  onChange: (signature: KeptFile | null) => void;
}) {
  const { t } = useFormat();
  const label = t('report.signature');
  const sign = async () => {
    const drawing = await present<string>('sheet', label, (answer) => <SigningSheet onDone={answer} />);
    if (drawing)
      await attempt(async () =>
        onChange(await keepFile({ name: '', content: toByteArray(drawing.slice(drawing.indexOf(',') + 1)) })),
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
