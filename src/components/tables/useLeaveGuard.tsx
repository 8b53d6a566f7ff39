import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStack } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { Dialog } from '../feedback/Dialog';

/** Asks before any way back discards a preview's corrections. `leave` is for when they have been used. */
export function useLeaveGuard(hasWork: boolean) {
  const { t } = useLocale();
  const stack = useStack();
  const isUsed = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(hasWork, ({ data }) =>
    isUsed.current ? stack.dispatch(data.action) : setHeld(data.action),
  );

  return {
    leave() {
      isUsed.current = true;
      stack.goBack();
    },
    question: held && (
      <Dialog
        title={t('table.discardTitle')}
        text={t('table.discardText')}
        dismissLabel={t('table.stay')}
        confirm={{ label: t('table.discard'), colour: 'red', onPress: () => stack.dispatch(held) }}
        onDismiss={() => setHeld(null)}
      />
    ),
  };
}
