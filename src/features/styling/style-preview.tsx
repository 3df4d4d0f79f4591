import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import type { MeterStyle } from '../../domain/styling/plan-style-import';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { MeterAvatar } from '../../ui/meter-avatar';
import { useMeterColors } from '../../ui/meter-colors';
import { SampleBars } from '../../ui/sample-bars';
import { Text } from '../../ui/text';
import { DARK_THEME, LIGHT_THEME, spacing, useAppTheme } from '../../ui/theme';

/** Shows a style in the light and the dark theme, side by side. */
export function StylePreview(style: MeterStyle): ReactElement {
  return (
    <Row aria-hidden align="stretch">
      <ThemeProvider theme={LIGHT_THEME}>
        <ThemeSample {...style} />
      </ThemeProvider>
      <ThemeProvider theme={DARK_THEME}>
        <ThemeSample {...style} />
      </ThemeProvider>
    </Row>
  );
}

function ThemeSample(style: MeterStyle): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { onContainer } = useMeterColors(style.color);
  return (
    <Card style={[styles.sample, { borderColor: theme.colors.outlineVariant }]}>
      <Row wrap>
        <MeterAvatar meter={style} size={36} />
        <Text variant="titleSmall" style={{ color: onContainer }}>
          {t(theme.dark ? 'styling.preview.dark' : 'styling.preview.light')}
        </Text>
      </Row>
      <SampleBars color={style.color} height={32} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sample: { flex: 1, padding: spacing.md, borderWidth: 1 },
});
