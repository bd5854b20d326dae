import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queued, so that a focus change or a screen transition does not cut it off. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Has VoiceOver read `text` each time it changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      announceText(text);
    }
  }, [text]);
}
