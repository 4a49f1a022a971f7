import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_DISTANCE = 56;
const ENTER_DISTANCE = 80;
const TRANSITION = { duration: 180 };

interface PeriodSwiperProps {
  /** 1 for the next period and -1 for the previous one. */
  onSwipe(direction: 1 | -1): void;
  style?: ViewStyle;
  children: ReactNode;
}

/** Follows a sideways drag and leaves vertical scrolling to its content. */
export function PeriodSwiper({ onSwipe, style, children }: PeriodSwiperProps) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = Gesture.Pan()
    .activeOffsetX([-20, 20])
    .failOffsetY([-14, 14])
    .onUpdate((event) => offset.set(event.translationX / 2))
    .onEnd((event) => {
      if (Math.abs(event.translationX) >= SWIPE_DISTANCE) {
        const direction = event.translationX < 0 ? 1 : -1;
        offset.set(direction * ENTER_DISTANCE);
        scheduleOnRN(onSwipe, direction);
      }
      offset.set(withTiming(0, TRANSITION));
    });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
