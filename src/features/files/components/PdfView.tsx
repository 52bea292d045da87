import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { tryAction } from '@/components/actions/tryAction';
import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/display/EmptyState';
import { useFormat } from '@/store/selectors';

export type PdfViewProps = { uri: string; name: string };

const GRANT_READ_URI_PERMISSION = 1;

/** Android's web view can't draw a PDF, so there it goes to the phone's own viewer. */
export function PdfView({ uri, name }: PdfViewProps) {
  const { t } = useFormat();
  if (Platform.OS === 'ios')
    return (
      <WebView
        aria-label={name}
        source={{ uri }}
        originWhitelist={['file://*']}
        allowingReadAccessToURL={uri}
        javaScriptEnabled={false}
      />
    );
  const open = () =>
    startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: 'application/pdf',
      flags: GRANT_READ_URI_PERMISSION,
    });
  return (
    <EmptyState icon="document-text-outline" title={name}>
      <ActionButton label={t('file.open', { name: t('file.pdf') })} onPress={() => tryAction(open)} />
    </EmptyState>
  );
}
