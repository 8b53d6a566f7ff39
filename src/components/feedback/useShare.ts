import { useLocale } from '../../context/settings';
import type { OutgoingFile } from '../../services/outgoing';
import { useToast } from './toasts';

/** Shares a file, and says what is known to have become of it. An opened share sheet proves nothing, so it gets no word. */
export function useShare() {
  const { t } = useLocale();
  const toast = useToast();
  return async (file: OutgoingFile): Promise<void> => {
    const outcome = await file.share();
    if (outcome !== 'offered') toast(t(`sharing.${outcome}`, { name: file.name }));
  };
}
