import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { Text, type Tone } from './text';
import { spacing } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  description?: string;
  icon?: IconSource;
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. Pass null for nothing. */
  trailing?: ReactNode;
  tone?: Tone;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  tone,
  style,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = trailing === undefined && props.onPress;
  const content = (
    <>
      {icon ? <Icon source={icon} tone={tone ?? 'muted'} /> : leading}
      <Column gap="none" fill>
        <Text variant="bodyLarge" tone={tone}>
          {title}
        </Text>
        {description ? <Text tone="muted">{description}</Text> : null}
      </Column>
      {hasChevron ? <Icon source={ChevronRight} size={18} tone="muted" /> : trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
