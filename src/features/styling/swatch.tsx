import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface SwatchProps {
  label: string;
  backgroundColor: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function Swatch({
  label,
  backgroundColor,
  isSelected,
  onPress,
  children,
}: SwatchProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, { backgroundColor }]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
