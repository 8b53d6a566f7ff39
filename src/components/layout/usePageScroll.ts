import { createContext, useCallback, useContext, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from '../../constants/tokens';

export type Reveal = (view: View | null) => void;

export const RevealContext = createContext<Reveal>(() => {});

/** Gives a function that scrolls a part of the surrounding page into view. In a dialog it does nothing. */
export const useReveal = () => useContext(RevealContext);

/** Scrolls a page to a part of it. */
export function usePageScroll() {
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);

  const reveal = useCallback<Reveal>((view) => {
    if (page.current)
      view?.measureLayout(page.current, (_x, y) => scroller.current?.scrollTo({ y: y - 2 * SPACE.xxl }));
  }, []);

  return { scroller, page, reveal };
}
