import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `message` to a screen reader. iOS has no live regions, and ignores `alert`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
