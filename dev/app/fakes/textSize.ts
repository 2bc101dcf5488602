import { Dimensions } from 'react-native';

/** A browser always reports `fontScale` 1. Returns the function that makes it report another. */
export function createFontScaleControl(): (fontScale: number) => void {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = currentFontScale));
  return (fontScale) => {
    currentFontScale = fontScale;
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}
