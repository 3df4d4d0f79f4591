import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { spacing, useAppTheme } from '../../../ui/theme';

interface ListItemFieldsProps {
  title: string;
  onRemove: () => void;
  children: ReactNode;
}

/** Groups the fields of one removable entry. A rule instead of a card leaves room for nesting. */
export function ListItemFields({ title, onRemove, children }: ListItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  const borderLeftColor = useAppTheme().colors.outline;
  return (
    <Column role="group" aria-label={title} gap="md" style={[styles.group, { borderLeftColor }]}>
      <Row justify="space-between">
        <Text variant="titleMedium">{title}</Text>
        <IconButton label={t('contracts.removeItem', { title })} icon={Trash} onPress={onRemove} />
      </Row>
      {children}
    </Column>
  );
}

export function AddItemButton(props: { label: string; onPress: () => void }): ReactElement {
  return <Button {...props} variant="secondary" icon={Plus} />;
}

const styles = StyleSheet.create({
  group: { borderLeftWidth: 2, paddingLeft: spacing.md },
});
