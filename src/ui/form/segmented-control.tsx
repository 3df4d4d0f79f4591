import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../layout';
import { Text } from '../text';
import { radius, spacing, TOUCH_TARGET, useAppTheme } from '../theme';
import { Touchable } from '../touchable';
import type { Option } from './select-sheet';

interface SegmentedControlProps<Value> {
  /** Spoken by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      wrap
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'inverse' : 'normal';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text variant="labelLarge" tone={tone}>
              {option.label}
            </Text>
            {option.description ? (
              <Text variant="bodySmall" tone={tone}>
                {option.description}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
