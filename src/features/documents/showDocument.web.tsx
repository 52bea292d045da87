import { useRef } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { showOverlay } from '@/components/overlay/overlayStack';
import { useFormat } from '@/store/selectors';

import { pageOf } from './markup';
import type * as Phone from './showDocument';

// A page is wider than a phone, so it is laid out wide and shown smaller.
const SHRUNK = { position: 'absolute', width: '160%', height: '160%', scale: 1 / 1.6, transformOrigin: '0 0' } as const;

function PrintPreview({ title, page }: { title: string; page: string }) {
  const { t } = useFormat();
  const frame = useRef<HTMLIFrameElement>(null);
  const print = () => frame.current?.contentWindow?.print();
  return (
    <View className="h-[44rem] shrink gap-3 px-4">
      <View className="min-h-0 flex-1 overflow-hidden rounded-lg border border-line">
        <iframe
          ref={frame}
          title={title}
          srcDoc={page}
          sandbox="allow-same-origin allow-modals"
          onLoad={print}
          style={SHRUNK}
        />
      </View>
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
