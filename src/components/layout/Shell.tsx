import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { MEASURE, PALETTE, SPACE } from '../../constants/tokens';
import { SaveFailure } from '../feedback/SaveFailure';
import { ToastOutlet } from '../feedback/toasts';
import { AboveKeyboard } from './AboveKeyboard';
import { AfterFirstFrame } from './AfterFirstFrame';
import { layouts } from './layouts';
import { GivesWay } from './GivesWay';
import { SafeFrame } from './SafeFrame';
import { Scroller } from './Scroller';
import { TopBar, type TopBarProps } from './TopBar';
import { RevealContext, usePageScroll, type Reveal } from './usePageScroll';

export interface ShellHandle {
  /** Scrolls a part of the page into view. */
  reveal: Reveal;
}

interface ShellProps extends TopBarProps {
  children: ReactNode;
  /** The fixed action bar. */
  bar?: ReactNode;
  /** For a page that does its own scrolling. */
  isFixed?: boolean;
  ref?: Ref<ShellHandle>;
}

/** Every screen: a white header, a pale page, and a white bar that clears the keyboard and the safe area. */
export function Shell({ children, bar, isFixed, ref, ...top }: ShellProps) {
  const { scroller, page, reveal } = usePageScroll();
  useImperativeHandle(ref, () => ({ reveal }));

  return (
    <RevealContext value={reveal}>
      <SafeFrame style={styles.frame}>
        <AboveKeyboard style={layouts.fill}>
          <GivesWay role="banner" style={styles.header}>
            <TopBar {...top} />
          </GivesWay>
          <View role="main" style={styles.main}>
            <SaveFailure />
            {isFixed ? (
              children
            ) : (
              <Scroller ref={scroller}>
                <View ref={page} collapsable={false} style={[layouts.content, styles.page]}>
                  <AfterFirstFrame>{children}</AfterFirstFrame>
                </View>
              </Scroller>
            )}
            <ToastOutlet />
          </View>
          {bar ? (
            <GivesWay role="contentinfo" isUnderList={isFixed} style={styles.footer}>
              <View style={[layouts.content, styles.bar]}>
                <AfterFirstFrame>{bar}</AfterFirstFrame>
              </View>
            </GivesWay>
          ) : null}
        </AboveKeyboard>
      </SafeFrame>
    </RevealContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: PALETTE.surface },
  header: { borderBottomWidth: 1, borderBottomColor: PALETTE.barLine },
  main: { flex: 1, backgroundColor: PALETTE.page },
  page: { padding: SPACE.lg, gap: SPACE.md },
  footer: { borderTopWidth: 1, borderTopColor: PALETTE.barLine },
  bar: {
    minHeight: MEASURE.touch + 2 * SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
});
