import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { getSpaceKeyProps } from './space-key-props';
import { useAppTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button with Material's state layer for hover and press. */
export function Touchable({ style, children, ...props }: TouchableProps): ReactElement {
  const { colors } = useAppTheme();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...getSpaceKeyProps(props.role)}
      {...props}
      style={[styles.touchable, props.disabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <>
          {(pressed || isHovered) && (
            <View
              style={[
                styles.stateLayer,
                { backgroundColor: colors.outline, opacity: pressed ? 0.24 : 0.05 },
              ]}
            />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: 'hidden', outlineOffset: -2 },
  disabled: { opacity: 0.45 },
  stateLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
