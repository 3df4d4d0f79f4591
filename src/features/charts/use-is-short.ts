import { useWindowDimensions } from 'react-native';

/** Below this height, as on a phone in landscape, fixed controls would leave no room for a chart. */
const SHORT_WINDOW_HEIGHT = 600;

export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
