import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Meter } from '../../domain/meters/meter';
import { toMicros, type DecimalString } from '../../domain/numbers/micros';
import { useFormatter } from '../../i18n/formatter-context';
import { CounterDisplay } from '../../ui/counter-display';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Recognition } from './recognize-photo';
import { ScannedPicture } from './scanned-picture';

interface ResultStepProps {
  meter: Meter;
  recognition: Recognition;
  onSelect: (value: DecimalString) => void;
}

export function ResultStep({
  meter,
  recognition: { picture, candidates },
  onSelect,
}: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ScannedPicture picture={picture} />
      {candidates.length === 0 ? (
        <Notice
          severity="warning"
          title={t('scan.illegible.title')}
          message={t('scan.illegible.message')}
        />
      ) : (
        <Column gap="sm">
          <Text role="heading" aria-level={2} aria-live="polite" variant="titleMedium">
            {t('scan.chooseValue')}
          </Text>
          {candidates.map(({ value }) => (
            <ValueChip key={value} meter={meter} value={value} onPress={() => onSelect(value)} />
          ))}
          <Text tone="muted">{t('scan.chooseValueHint')}</Text>
        </Column>
      )}
    </ScrollView>
  );
}

interface ValueChipProps {
  meter: Meter;
  value: DecimalString;
  onPress: () => void;
}

function ValueChip({ meter, value, onPress }: ValueChipProps): ReactElement {
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const valueMicros = toMicros(value);
  return (
    <Touchable
      aria-label={formatter.formatReading(valueMicros, meter)}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors.surface }]}
    >
      <CounterDisplay meter={meter} valueMicros={valueMicros} />
      <Icon source={ChevronRight} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radius.card,
  },
});
