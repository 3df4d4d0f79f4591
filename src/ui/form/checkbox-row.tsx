import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { ListRow } from '../list-row';
import { radius, useAppTheme } from '../theme';
import type { ValueFieldProps } from './field-frame';

interface CheckboxRowProps extends ValueFieldProps<boolean> {
  leading?: ReactNode;
}

/** One item of a multiple choice in a list card. The whole row is its target. */
export function CheckboxRow({
  label,
  hint,
  value,
  onChange,
  leading,
}: CheckboxRowProps): ReactElement {
  const { colors } = useAppTheme();
  const boxColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      title={label}
      description={hint}
      leading={leading}
      trailing={
        <View style={[styles.box, boxColors]}>
          {value && <Icon source={Check} size={18} color={colors.onPrimary} />}
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  box: { width: 22, height: 22, borderWidth: 2, borderRadius: radius.wheel },
});
