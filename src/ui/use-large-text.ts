import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether the system font scale is too large for words to fit side by side on a phone. */
export const useLargeText = () => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
