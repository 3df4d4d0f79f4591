import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { Row } from './layout';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { spacing } from './theme';
import { useBackButton } from './use-back-button';
import { useScreenFocus } from './use-screen-focus';

/** The title is already large. Above this scale, one German word is wider than a phone. */
const MAX_TITLE_SCALE = 1.4;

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
  const titleRef = useRef<View>(null);
  useScreenFocus(titleRef);
  return (
    <Row gap="none" style={styles.header}>
      {!isTab && (
        <IconButton label={t('common.back')} icon={ArrowLeft} onPress={onBack ?? navigateBack} />
      )}
      <View ref={titleRef} style={[styles.title, { paddingLeft: isTab ? spacing.lg : spacing.xs }]}>
        <Text
          role="heading"
          variant={isTab ? 'headlineMedium' : 'titleLarge'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, padding: spacing.xs },
  // The title can have the focus, but is not a control.
  title: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
