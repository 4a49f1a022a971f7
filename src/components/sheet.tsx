import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ButtonRow, IconButton } from './button';
import { dismissKeyboard } from './keyboard';
import { Overlay } from './overlay';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';

const DISMISS_DISTANCE = 90;
const ENTER_DISTANCE = 60;
const TRANSITION = { duration: 180 };

interface SheetProps {
  title: string;
  onClose(): void;
  /** A row of buttons. Give them `flex-1`. */
  footer?: ReactNode;
  /** `scroll` fits its content. `fill` takes the full height, for a list. */
  layout?: 'scroll' | 'fill';
  children?: ReactNode;
}

/** Open while it is rendered: `{isOpen && <Sheet … />}`. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay>
      <SheetFrame {...props} />
    </Overlay>
  );
}

/** The body of a route with the presentation `sheet`. */
export function SheetFrame({ title, onClose, footer, layout = 'scroll', children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTER_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const handleBack = useEffectEvent(onClose);

  useEffect(() => {
    dismissKeyboard();
    offset.set(withTiming(0, TRANSITION));
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate((event) => offset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      offset.set(withTiming(0, TRANSITION));
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        className="absolute inset-0 bg-scrim/55"
      />
      <View
        pointerEvents="box-none"
        className="flex-1 justify-end"
        style={{ paddingTop: insets.top + 24, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <Animated.View style={[{ flexShrink: 1, flexGrow: layout === 'fill' ? 1 : 0 }, offsetStyle]}>
          <View
            role="dialog"
            aria-label={title}
            aria-modal
            className="shrink grow rounded-t-hero bg-background"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-4 pb-2 pt-2.5">
                <View className="h-1 w-9 self-center rounded-full bg-border-strong" />
                <View className="flex-row items-center gap-3 pt-1">
                  <Text role="heading" variant="heading" className="flex-1">
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    variant="ghost"
                    label={t('common.close')}
                    onPress={onClose}
                    className="-mr-2"
                  />
                </View>
              </View>
            </GestureDetector>
            {layout === 'fill' ? (
              <View className="flex-1">{children}</View>
            ) : (
              <SheetScrollView>{children}</SheetScrollView>
            )}
            {footer && <ButtonRow className="px-4 pt-3">{footer}</ButtonRow>}
          </View>
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}
