import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { MEASURE, PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { arrange } from '../layout/arrange';
import { Pill, type ButtonSpec } from '../layout/buttons';
import { Txt } from '../layout/Txt';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Keeps TalkBack off the screens while a dialog is over them. Paper does so only for VoiceOver. */
export function PromptScope({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <View
        collapsable={false}
        importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
        style={arrange.fill}
      >
        {children}
      </View>
    </OpenCountContext>
  );
}

interface PromptProps {
  title: string;
  text?: string;
  children?: ReactNode;
  confirm?: ButtonSpec;
  dismissLabel?: string;
  /** For a job in progress, which a stray tap beside the dialog must not cancel. */
  isSticky?: boolean;
  onDismiss(): void;
}

/** A centred dialog. Android's back button dismisses it. */
export function Prompt({ title, text, children, confirm, dismissLabel, isSticky, onDismiss }: PromptProps) {
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  const setOpenCount = useContext(OpenCountContext)!;
  useEffect(() => {
    Keyboard.dismiss();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  return (
    <Portal>
      <Modal
        visible
        dismissable={!isSticky}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('action.closeDialog')}
        style={styles.backdrop}
        contentContainerStyle={[styles.dialog, { width: Math.min(width - 2 * SPACE.lg, MEASURE.dialog) }]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.body}>
          <ScrollView contentContainerStyle={arrange.stack} keyboardShouldPersistTaps="handled">
            <Txt kind="section" role="heading" aria-level={2} numberOfLines={3}>
              {title}
            </Txt>
            {text ? <Txt colour="subtitle">{text}</Txt> : null}
            {children}
          </ScrollView>
          <View style={arrange.wrap}>
            <Pill label={dismissLabel ?? t('action.cancel')} onPress={onDismiss} />
            {confirm && (
              <Pill
                filled
                {...confirm}
                onPress={() => {
                  onDismiss();
                  confirm.onPress();
                }}
              />
            )}
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', padding: SPACE.lg },
  dialog: {
    maxHeight: '100%',
    borderRadius: RADIUS.tile,
    backgroundColor: PALETTE.surface,
  },
  body: { flexShrink: 1, padding: SPACE.xl, gap: SPACE.lg },
});
