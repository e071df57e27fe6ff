import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Returns view props that make screen readers announce `text` when it changes. */
export function useLiveRegion(text) {
  const announcedText = useRef(text);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && text && text !== announcedText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    announcedText.current = text;
  }, [text]);
  return { 'aria-live': 'polite' };
}
