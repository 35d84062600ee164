import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has screen readers speak `message` whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Does the work of `aria-live` on iOS, which has no live regions. Messages are spoken in turn. */
export function useIosAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
