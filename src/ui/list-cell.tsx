import type { ReactElement } from 'react';
import { View, type CellRendererProps, type LayoutChangeEvent } from 'react-native';

/**
 * A FlatList's `CellRendererComponent`. A browser reports a height of 0 for each row of a covered
 * screen, after which the list would mount all its rows to fill the window.
 */
export function ListCell({
  style,
  onLayout,
  onFocusCapture,
  children,
}: CellRendererProps<unknown>): ReactElement {
  const reportVisibleLayout = (event: LayoutChangeEvent): void => {
    if (event.nativeEvent.layout.width > 0) onLayout?.(event);
  };
  return (
    <View {...{ style, onFocusCapture }} onLayout={reportVisibleLayout}>
      {children}
    </View>
  );
}
