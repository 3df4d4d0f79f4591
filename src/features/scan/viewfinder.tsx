import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFrameRect, type Size } from '../../domain/scan/crop-geometry';
import { Text } from '../../ui/text';
import { DARK_THEME, radius, spacing } from '../../ui/theme';

export const EMPTY_SIZE: Size = { width: 0, height: 0 };

interface ViewfinderProps {
  hint: string;
  /** The last value passed to `onResize`. */
  size: Size;
  onResize: (size: Size) => void;
  children: ReactNode;
}

/** Draws the crop frame over `children`, and dims everything outside it. */
export function Viewfinder({ hint, size, onResize, children }: ViewfinderProps): ReactElement {
  const frame = getFrameRect(size);
  const maskWidths = {
    borderTopWidth: frame.top,
    borderBottomWidth: frame.top,
    borderLeftWidth: frame.left,
    borderRightWidth: frame.left,
  };
  return (
    <View onLayout={({ nativeEvent }) => onResize(nativeEvent.layout)} style={styles.viewfinder}>
      {children}
      <View style={styles.overlay}>
        <View style={[styles.mask, maskWidths]} />
        <View style={[styles.frame, frame]} />
        <Text maxFontSizeMultiplier={1.3} style={styles.hint}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

// A viewfinder is dark in both themes.
const { colors } = DARK_THEME;

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', pointerEvents: 'none' },
  mask: { ...StyleSheet.absoluteFill, borderColor: colors.backdrop },
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radius.wheel,
    borderColor: colors.onWheel,
  },
  hint: {
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.backdrop,
    textAlign: 'center',
    color: colors.onWheel,
  },
});
