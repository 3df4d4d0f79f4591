import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { spacing } from './theme';
import { useBackButton } from './use-back-button';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  /** Icon buttons. */
  actions?: ReactNode;
  /** Also handles Android's back button. Defaults to leaving the current route. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  isTab,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  useBackButton(useIsFocused() ? onBack : undefined);
  return (
    <Row gap="none" style={styles.header}>
      {!isTab && (
        <IconButton label={t('common.back')} icon={ArrowLeft} onPress={onBack ?? navigateBack} />
      )}
      <Column gap="none" fill style={{ paddingLeft: isTab ? spacing.lg : spacing.xs }}>
        <Text role="heading" variant={isTab ? 'headlineMedium' : 'titleLarge'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, padding: spacing.xs },
});
