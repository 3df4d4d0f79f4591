import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { NARROW_CONTENT_WIDTH, spacing, useAppTheme, WIDE_CONTENT_WIDTH } from './theme';
import { useIsWide } from './use-is-wide';

/** The bottom padding that lets content scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export interface ScreenProps extends ScreenHeaderProps {
  /** `wide` uses a large window for two columns; `narrow` keeps a form's lines short. */
  width?: 'narrow' | 'wide';
  /** Set to false if the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  width = 'narrow',
  isScrollable = true,
  footer,
  floatingButton,
  children,
  ...header
}: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [footerHeight, setFooterHeight] = useState(0);

  // The tab bar and the navigation rail cover their own insets.
  const bottomInset = header.isTab && !isWide ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: isWide ? 0 : insets.left,
    paddingRight: insets.right,
  };
  const background = { backgroundColor: colors.background };
  const column = [
    styles.column,
    { maxWidth: width === 'wide' ? WIDE_CONTENT_WIDTH : NARROW_CONTENT_WIDTH },
  ];
  const paddingBottom =
    (footer ? 0 : bottomInset) + (floatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl);

  return (
    <View style={[styles.fill, background, safeArea]}>
      <View style={column}>
        <ScreenHeader {...header} />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, column]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={background}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.column, styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      {floatingButton ? (
        <View style={[styles.floatingButton, { bottom: bottomInset, right: insets.right }]}>
          {floatingButton}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    maxWidth: NARROW_CONTENT_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  floatingButton: { position: 'absolute', margin: spacing.lg },
});
