import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStack } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { Dialog } from './Dialog';

/** Asks before any way back discards a preview's corrections or a form's entries. `leave` is for when they have been used. */
export function useLeaveGuard(hasWork: boolean, words: 'table' | 'assetList' = 'table') {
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
        title={t(`${words}.discardTitle`)}
        text={t(`${words}.discardText`)}
        dismissLabel={t('table.stay')}
        confirm={{ label: t('table.discard'), colour: 'red', onPress: () => stack.dispatch(held) }}
        onDismiss={() => setHeld(null)}
      />
    ),
  };
}
