import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message when it appears. On a phone, the role "alert" alone is silent. */
export function useAnnouncement(message: string | false | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
