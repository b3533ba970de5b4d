import type { ViewStyle } from 'react-native';

/** Out of sight and reach, with its layout and scroll position kept. */
export const HIDDEN: ViewStyle = { opacity: 0, pointerEvents: 'none' };
