import { useState } from 'react';

/** A control with this key is a new one after each press, so neither a double tap nor a held key reaches a second asset. */
export function useSingleUse(onPress: () => void) {
  const [key, setKey] = useState(0);
  function press() {
    setKey(key + 1);
    onPress();
  }
  return { key, press };
}
