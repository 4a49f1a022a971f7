import { Dimensions } from 'react-native';

let previewFontScale = 1;

// react-native-web resets fontScale to 1 on each resize. This listener runs before those of the components.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = previewFontScale;
});

/** Sets the `fontScale` that `useWindowDimensions` reports. It does not scale any text. */
export function setPreviewFontScale(fontScale: number): void {
  previewFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
