import { useEffect, useRef } from 'react';
import { Dialog } from '../../components/feedback/Dialog';
import type { IncomingFile } from '../../context/routes';
import { useLocale } from '../../context/settings';

interface IncomingQuestionProps {
  file: IncomingFile;
  /** While another transfer runs. */
  isWaiting: boolean;
  /** Takes over the file, and its release. */
  onImport(): void;
  onClose(): void;
}

/** Asks before a file from outside is imported. One that is turned down, or replaced by another, is released. */
export function IncomingQuestion({ file, isWaiting, onImport, onClose }: IncomingQuestionProps) {
  const { t } = useLocale();
  const taken = useRef<IncomingFile>(null);
  useEffect(
    () => () => {
      if (taken.current !== file) file.release?.();
    },
    [file],
  );

  function accept() {
    taken.current = file;
    onImport();
  }

  if (isWaiting) return null;
  return (
    <Dialog
      title={t('incomingFile.question', { name: file.name })}
      text={t('incomingFile.hint')}
      confirm={{ label: t('library.import'), onPress: accept }}
      onDismiss={onClose}
    />
  );
}
