import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export type PanelProps = { handle: ReactNode; children: ReactNode; onDismiss: () => void };

const DISMISS_DISTANCE = 80;

/** Slides in, unless the system asks for reduced motion, and can be dragged away by its handle. */
export function SlidingPanel({ handle, children, onDismiss }: PanelProps) {
  const offset = useSharedValue(0);
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .onChange((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => (event.translationY > DISMISS_DISTANCE ? scheduleOnRN(onDismiss) : offset.set(withTiming(0))));

  return (
    <Animated.View entering={SlideInDown.duration(200)} style={{ flexShrink: 1 }}>
      <Animated.View style={[{ flexShrink: 1 }, dragged]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{handle}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Animated.View>
  );
}
