import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

export type LayerProps = { title: string; onDismiss: () => void; children: ReactNode };

/** Drawn in the app's own tree: iOS can't open a picker or a second Modal while a Modal is closing. */
export function OverlayLayer({ onDismiss, children }: LayerProps) {
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}
