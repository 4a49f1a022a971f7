import { useWindowDimensions } from 'react-native';

/** Above this font scale, long German words no longer fit in half of a phone's width. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.15;

/** True when the system's font size requires side-by-side content to stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
