import { useRef } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { showOverlay } from '@/components/overlay/overlayStack';
import { useFormat } from '@/store/selectors';

import { pageOf } from './markup';
import type * as Phone from './showDocument';

function PrintPreview({ title, page }: { title: string; page: string }) {
  const { t } = useFormat();
  const frame = useRef<HTMLIFrameElement>(null);
  const print = () => frame.current?.contentWindow?.print();
  return (
    <View className="h-[44rem] shrink gap-3 px-4">
      <iframe
        ref={frame}
        title={title}
        srcDoc={page}
        sandbox="allow-same-origin allow-modals"
        onLoad={print}
        className="min-h-0 flex-1 rounded-lg border border-line"
      />
      <ActionButton label={t('export.print')} onPress={print} />
    </View>
  );
}

/** A browser makes the PDF in its print dialog and doesn't hand it back, so there is none to keep. */
export const showDocument: typeof Phone.showDocument = async (printable) => {
  void showOverlay('sheet', printable.title, () => (
    <PrintPreview title={printable.title} page={pageOf(printable).html} />
  ));
};
