import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from '../../constants/tokens';

/** A scroll view whose focused field stays above the keyboard, and whose controls take a tap while that is up. */
export function Scroller({ ref, onScroll, onLayout, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const visible = useRef({ top: 0, height: Infinity });
  useImperativeHandle(ref, () => scroller.current!, []);

  // Android and browsers do this by themselves.
  function revealFocusedField() {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _width, height) => {
      const top = Math.min(y, y + height + SPACE.xxl - visible.current.height);
      if (top > visible.current.top) scroller.current?.scrollTo({ y: top });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onFocus={revealFocusedField}
      onScroll={(event) => {
        visible.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={(event) => {
        visible.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
        revealFocusedField();
      }}
    />
  );
}
