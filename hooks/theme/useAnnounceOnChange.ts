import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` when it changes. The initial value is not announced. */
export function useAnnounceOnChange(text: string | undefined): void {
  const previousText = useRef(text);

  useEffect(() => {
    if (text && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [text]);
}
