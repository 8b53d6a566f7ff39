import { createContext, useCallback, useContext, useRef } from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { SPACE } from '../../constants/tokens';

export type Reveal = (view: View | null) => void;

export const RevealContext = createContext<Reveal>(() => {});

/** Gives a function that scrolls a part of the surrounding page into view. In a dialog it does nothing. */
export const useReveal = () => useContext(RevealContext);

/** Scrolls a page to a part of it, and keeps the focused field above the keyboard and the action bar. */
export function usePageScroll() {
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });

  const reveal = useCallback<Reveal>((view) => {
    if (page.current)
      view?.measureLayout(page.current, (_x, y) => scroller.current?.scrollTo({ y: y - 2 * SPACE.xxl }));
  }, []);

  // Android and browsers do this by themselves.
  function revealFocusedField() {
    if (Platform.OS !== 'ios' || !page.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(page.current, (_x, y, _width, height) => {
      const top = Math.min(y, y + height + SPACE.xxl - visible.current.height);
      if (top > visible.current.top) scroller.current?.scrollTo({ y: top });
    });
  }

  return {
    scroller,
    page,
    revealFocusedField,
    reveal,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      visible.current.top = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      visible.current.height = nativeEvent.layout.height;
      revealFocusedField();
    },
  };
}
