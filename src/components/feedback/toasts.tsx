import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MEASURE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { useWorkspace } from '../../context/workspace';

interface ToastMessage {
  text: string;
  undo?(): void;
  /** The valuation that was open, which alone `undo` may change. */
  valuationId?: string;
  /** Tells two equal messages apart, so that the second gets its own time on screen. */
  serial: number;
}

/** Time to read a message, or to think better of a deletion. */
const DURATION_MS = { least: 2500, perCharacter: 60, undo: 8000 };

const ToastContext = createContext<ToastMessage | null>(null);
const ShowToastContext = createContext<(text: string | null, undo?: () => void) => void>(() => undefined);

export function ToastScope({ children }: { children: ReactNode }) {
  const { editor } = useWorkspace();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [show] = useState(
    () => (text: string | null, undo?: () => void) =>
      setToast((last) =>
        text ? { text, undo, valuationId: editor.valuation()?.id, serial: (last?.serial ?? 0) + 1 } : null,
      ),
  );
  useEffect(() => {
    if (toast?.undo)
      return editor.subscribe(() => editor.valuation()?.id !== toast.valuationId && show(null));
  }, [editor, toast, show]);

  return (
    <ShowToastContext value={show}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Gives a function that shows a passing message, with a way to undo where one is given. Null clears it. */
export const useToast = () => useContext(ShowToastContext);

/** Shows the message above the action bar of the screen in front. */
export function ToastOutlet() {
  const { t } = useLocale();
  const toast = useContext(ToastContext);
  const show = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;
  const { text, undo, serial } = toast;
  return (
    <Snackbar
      key={serial}
      visible
      onDismiss={() => show(null)}
      duration={undo ? DURATION_MS.undo : Math.max(DURATION_MS.least, text.length * DURATION_MS.perCharacter)}
      action={undo && { label: t('action.undo'), onPress: undo, contentStyle: styles.undo }}
      wrapperStyle={styles.wrapper}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0, maxWidth: MEASURE.tabletFrom, alignSelf: 'center' },
  undo: { minHeight: MEASURE.touch },
});
