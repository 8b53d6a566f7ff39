import { createContext, useContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStack } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { openedFile, watchOpenedFiles } from '../../services/incomingFiles';

const WaitingContext = createContext<[string | null, (address: null) => void] | null>(null);

/** Holds an opened file until there are screens to take it. Screens that start again do not get it twice. */
export function IncomingScope({ children }: { children: ReactNode }) {
  const [address, setAddress] = useState<string | null>(null);
  useEffect(() => watchOpenedFiles(setAddress), []);
  return <WaitingContext value={[address, setAddress]}>{children}</WaitingContext>;
}

/** Brings a file opened from another app to the library. A screen with unapplied entries asks on the way. */
export function IncomingFiles() {
  const [address, setAddress] = useContext(WaitingContext)!;
  const { t } = useLocale();
  const stack = useStack();

  const deliver = useEffectEvent((opened: string) => {
    setAddress(null);
    stack.popTo('Library', { incoming: openedFile(opened, t('opening.unnamed')) });
  });
  useEffect(() => {
    if (address) void deliver(address);
  }, [address]);

  return null;
}
