import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../button';
import { Row } from '../layout';
import { Text } from '../text';
import { spacing } from '../theme';
import { useIsWide } from '../use-is-wide';
import { Panel } from './panel';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Must scroll by itself if it can be long. */
  children: ReactNode;
}

/** A bottom sheet, centered in a wide window. Visible while it is mounted. */
export function Sheet({ title, onDismiss, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel label={title} position={useIsWide() ? 'center' : 'bottom'} onDismiss={onDismiss}>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" aria-level={2} variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        <IconButton label={t('common.close')} icon={X} onPress={onDismiss} />
      </Row>
      <View style={styles.content}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm, paddingLeft: spacing.lg, paddingBottom: 0 },
  content: { flexShrink: 1, paddingBottom: spacing.sm },
});
