import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useBrowserBack } from './useBrowserBack';

/** Has Back, on Android or in a browser, leave a state that a screen is in rather than the screen. */
export function useBackOut(onBack: () => void, isActive = true): void {
  const leave = useLatestCallback(() => {
    onBack();
    return true;
  });
  useBrowserBack(onBack, isActive);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', leave);
    return () => subscription.remove();
  }, [isActive, leave]);
}
