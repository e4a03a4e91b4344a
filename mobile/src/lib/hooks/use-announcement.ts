import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** iOS has no live regions, so text that appears or changes is announced explicitly. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
