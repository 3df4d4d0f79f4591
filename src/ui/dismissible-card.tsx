import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from './button';
import { Card } from './card';
import type { IconSource } from './icon';
import { ListRow } from './list-row';
import type { Tone } from './text';
import { spacing } from './theme';

interface DismissibleCardProps {
  icon: IconSource;
  title: string;
  description: string;
  tone?: Tone;
  onPress: () => void;
  /** Spoken by screen readers. */
  dismissLabel: string;
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A suggestion of one row's height, so that it does not push the screen's content out of view. */
export function DismissibleCard({
  dismissLabel,
  onDismiss,
  style,
  ...rowProps
}: DismissibleCardProps): ReactElement {
  return (
    <Card isList style={[styles.card, style]}>
      <ListRow {...rowProps} trailing={null} style={styles.row} />
      <IconButton label={dismissLabel} icon={X} onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingRight: 0 },
});
