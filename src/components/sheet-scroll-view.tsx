import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View } from 'react-native';

const INPUT_MARGIN = 16;

/** Keeps the focused input visible while the keyboard shrinks a sheet. Android does that by itself. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput(viewportHeight: number) {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const minOffset = top + height + INPUT_MARGIN - viewportHeight;
      if (minOffset > scrollOffset.current) scrollView.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => revealFocusedInput(event.nativeEvent.layout.height)}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
    >
      <View ref={content} collapsable={false} className="gap-3 px-4 pb-1">
        {children}
      </View>
    </ScrollView>
  );
}
