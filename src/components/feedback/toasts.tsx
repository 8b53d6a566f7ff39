import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MEASURE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import type { Change } from '../../context/valuationEditor';
import { useEdit, useWorkspace } from '../../context/workspace';
import { useAnnouncement } from './useAnnouncement';

interface ToastMessage {
  text: string;
  undo?(): void;
  /** Tells two equal messages apart, so that the second gets its own time on screen. */
  serial: number;
}

/** Time to read a message, or to think better of a deletion. */
const DURATION_MS = { least: 2500, perCharacter: 60, undo: 8000 };

const ToastContext = createContext<ToastMessage | null>(null);
const SetToastContext = createContext<Dispatch<SetStateAction<ToastMessage | null>> | null>(null);

export function ToastScope({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Gives a function that shows a passing message, with the editor's way back as its Undo where there is one. */
export function useToast() {
  const setToast = useContext(SetToastContext)!;
  return (text: string, undo?: () => void) =>
    setToast((last) => ({ text, undo, serial: (last?.serial ?? 0) + 1 }));
}

/** Gives a function that changes the open record and says so, with Undo. Where nothing changed, it says nothing. */
export function useUndoOffer() {
  const { editor } = useWorkspace();
  const show = useToast();
  return (text: string, act: () => void) => {
    const undo = editor.undoably(act);
    if (undo) show(text, undo);
  };
}

export function useUndoableEdit() {
  const edit = useEdit();
  const offerUndo = useUndoOffer();
  return (text: string, change: Change) => offerUndo(text, () => edit(change));
}

function PassingMessage({ toast }: { toast: ToastMessage }) {
  const { t } = useLocale();
  const setToast = useContext(SetToastContext)!;
  const { editor } = useWorkspace();
  const { text, undo } = toast;
  // Snackbar's live region reaches TalkBack, but not VoiceOver.
  useAnnouncement(Platform.OS === 'ios' && text);
  // An undo lapses at the next edit, so that it can never overwrite newer work.
  useEffect(() => undo && editor.subscribe(() => setToast(null)), [undo, editor, setToast]);
  // A message leaves with its screen.
  useEffect(() => () => setToast((current) => (current === toast ? null : current)), [toast, setToast]);
  return (
    <Snackbar
      visible
      onDismiss={() => setToast(null)}
      duration={undo ? DURATION_MS.undo : Math.max(DURATION_MS.least, text.length * DURATION_MS.perCharacter)}
      action={undo && { label: t('action.undo'), onPress: undo, contentStyle: styles.undo }}
      wrapperStyle={styles.wrapper}
    >
      {text}
    </Snackbar>
  );
}

/** Shows the message above the action bar of the screen in front. */
export function ToastOutlet() {
  const toast = useContext(ToastContext);
  return useIsFocused() && toast && <PassingMessage key={toast.serial} toast={toast} />;
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0, maxWidth: MEASURE.tabletFrom, alignSelf: 'center' },
  undo: { minHeight: MEASURE.touch },
});
