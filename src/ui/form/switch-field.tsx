import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconSource } from '../icon';
import { ListRow } from '../list-row';
import { useAppTheme } from '../theme';
import type { ValueFieldProps } from './field-frame';

interface SwitchRowProps extends ValueFieldProps<boolean> {
  icon?: IconSource;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A switch for a list card. The whole row is its target. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  icon,
  disabled,
  style,
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const trackColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const indicator = (
    <View style={[styles.track, trackColors, value && styles.checkedTrack]}>
      <View
        style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.outline }]}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      description={hint}
      icon={icon}
      trailing={indicator}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={style}
    />
  );
}

/** A switch that lines up with the other fields of a form. */
export function SwitchField(props: SwitchRowProps): ReactElement {
  return <SwitchRow {...props} style={styles.field} />;
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 0 },
  track: { width: 52, padding: 4, borderWidth: 2, borderRadius: 16 },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
