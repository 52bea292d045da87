import { startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TouchTarget } from '@/components/controls/TouchTarget';
import { AppIcon } from '@/components/display/AppIcon';
import { AppText } from '@/components/display/AppText';
import { onToastMessage, type ToastMessage } from '@/components/overlay/toast';

const READING_MS = 3500;
const DECIDING_MS = 9000;
// Clear of the tab bar and the floating pill.
const ABOVE_CONTROLS = 136;

export function ToastHost() {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const { bottom } = useSafeAreaInsets();

  // What was saved is drawn before the message about it.
  useEffect(() => onToastMessage((next) => startTransition(() => setMessage(next))), []);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), message.action || message.failed ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const act = () => {
    setMessage(null);
    return message?.action?.onPress();
  };

  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + ABOVE_CONTROLS }}
    >
      {message && (
        <View
          pointerEvents={message.action ? 'auto' : 'none'}
          className="min-h-12 max-w-full flex-row items-center gap-2 rounded-3xl bg-ink px-4 shadow-md"
        >
          <AppIcon name={message.failed ? 'alert-circle' : 'checkmark-circle'} tone="surface" />
          <AppText size="small" weight="strong" tone="surface" className="shrink py-3">
            {message.text}
          </AppText>
          {message.action && (
            <TouchTarget onPress={act} className="min-w-11 justify-center pl-2">
              <AppText size="small" weight="heavy" tone="surface" className="underline">
                {message.action.label}
              </AppText>
            </TouchTarget>
          )}
        </View>
      )}
    </View>
  );
}
