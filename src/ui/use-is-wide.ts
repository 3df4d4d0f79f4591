import { useWindowDimensions } from 'react-native';

/** Material's "expanded" window class. */
const WIDE_WINDOW_WIDTH = 840;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}
