import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { MEASURE, PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { AboveKeyboard } from '../layout/AboveKeyboard';
import { layouts } from '../layout/layouts';
import { ActionButton, type ButtonSpec } from '../layout/buttons';
import { GivesWay } from '../layout/GivesWay';
import { AppText } from '../layout/AppText';
import { Scroller } from '../layout/Scroller';
import { useBrowserBack } from '../layout/useBrowserBack';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Keeps TalkBack and Android's swipes off the screens while a dialog is over them. Paper hides them only from
 * VoiceOver, and gestures pass through a sticky dialog's backdrop, which is disabled.
 */
export function DialogScope({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <View
        collapsable={false}
        importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
        style={[layouts.fill, openCount > 0 && Platform.OS === 'android' && styles.covered]}
      >
        {children}
      </View>
    </OpenCountContext>
  );
}

interface DialogProps {
  title: string;
  text?: string;
  children?: ReactNode;
  confirm?: ButtonSpec;
  dismissLabel?: string;
  /** For a job in progress, which a stray tap beside the dialog must not cancel. */
  isSticky?: boolean;
  /** For content that does its own scrolling. The dialog keeps its height however little the content holds. */
  isFixed?: boolean;
  /** For a form whose entry may be refused or fail to save: confirming does not dismiss it. */
  staysOpen?: boolean;
  onDismiss(): void;
}

/** A layer over the screens, which ends where the keyboard begins. */
function Overlay({ children }: { children: ReactNode }) {
  const setOpenCount = useContext(OpenCountContext);
  return (
    <Portal>
      {/* A portal draws outside the scope, which a dialog opened from this one needs too. */}
      <OpenCountContext value={setOpenCount}>
        <AboveKeyboard style={layouts.fill}>
          <View style={layouts.fill}>{children}</View>
        </AboveKeyboard>
      </OpenCountContext>
    </Portal>
  );
}

/** A centred dialog. Back, on Android or in a browser, dismisses it. */
export function Dialog({
  title,
  text,
  children,
  confirm,
  dismissLabel,
  isSticky,
  isFixed,
  staysOpen,
  onDismiss,
}: DialogProps) {
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  const setOpenCount = useContext(OpenCountContext)!;
  useEffect(() => {
    Keyboard.dismiss();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);
  useBrowserBack(onDismiss);

  const heading = (
    <>
      <AppText kind="section" role="heading" aria-level={2} numberOfLines={3}>
        {title}
      </AppText>
      {text ? <AppText colour="subtitle">{text}</AppText> : null}
    </>
  );

  return (
    <Overlay>
      <Modal
        visible
        dismissable={!isSticky}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('action.closeDialog')}
        style={styles.backdrop}
        contentContainerStyle={[
          styles.dialog,
          isFixed && styles.tall,
          { width: Math.min(width - 2 * SPACE.lg, MEASURE.dialog) },
        ]}
      >
        <View role="dialog" aria-modal aria-label={title} style={[styles.body, isFixed && layouts.fill]}>
          {isFixed ? (
            <View style={[layouts.fill, layouts.stack]}>
              <GivesWay style={layouts.stack}>{heading}</GivesWay>
              {children}
            </View>
          ) : (
            <Scroller tabIndex={0} contentContainerStyle={layouts.stack}>
              {heading}
              {children}
            </Scroller>
          )}
          <GivesWay style={layouts.wrap}>
            <ActionButton label={dismissLabel ?? t('action.cancel')} onPress={onDismiss} />
            {confirm && (
              <ActionButton
                filled
                {...confirm}
                onPress={() => {
                  if (!staysOpen) onDismiss();
                  confirm.onPress();
                }}
              />
            )}
          </GivesWay>
        </View>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  covered: { pointerEvents: 'none' },
  backdrop: { alignItems: 'center', padding: SPACE.lg },
  dialog: {
    maxHeight: '100%',
    borderRadius: RADIUS.tile,
    backgroundColor: PALETTE.surface,
  },
  tall: { height: 600, flexShrink: 1 },
  body: { flexShrink: 1, padding: SPACE.xl, gap: SPACE.lg },
});
