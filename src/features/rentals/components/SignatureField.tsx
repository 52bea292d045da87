import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { Footnote } from '@/components/display/Footnote';
import { StoredImage } from '@/components/display/StoredImage';
import type { StoredFile } from '@/db/commands/attachments';
import { useFormat } from '@/store/selectors';

import { askForSignature, SIGNATURE_FRAME } from './SigningSheet';

export function SignatureField({
  signature,
  onChange,
}: {
  signature: StoredFile | null;
  onChange: (signature: StoredFile | null) => void;
}) {
  const { t } = useFormat();
  const label = t('report.signature');
  const sign = async () => onChange(await askForSignature());
  return (
    <>
      <View className="gap-2 px-4">
        {signature && (
          <View className={SIGNATURE_FRAME}>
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
