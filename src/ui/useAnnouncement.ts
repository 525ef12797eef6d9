import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks a live region's text on iOS, which has no live regions. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text === null || Platform.OS !== 'ios') return;
    // Queued, or of two notices that come together only the last is heard.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
