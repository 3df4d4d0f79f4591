import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KIND_DEFAULTS, METER_KINDS, type MeterKind } from '../../domain/meters/meter';
import { FieldFrame } from '../../ui/form/field-frame';
import { Row } from '../../ui/layout';
import { MeterAvatar } from '../../ui/meter-avatar';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHasLargeText } from '../../ui/use-has-large-text';

interface KindPickerProps {
  value: MeterKind;
  onChange: (kind: MeterKind) => void;
}

export function KindPicker({ value, onChange }: KindPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const flexBasis = useHasLargeText() ? '45%' : '30%';
  return (
    <FieldFrame label={t('meterEditor.kind')}>
      <Row role="radiogroup" aria-label={t('meterEditor.kind')} align="stretch" wrap>
        {METER_KINDS.map((kind) => (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={kind === value}
            onPress={() => onChange(kind)}
            style={[
              styles.tile,
              {
                flexBasis,
                backgroundColor: colors.surface,
                borderColor: kind === value ? colors.primary : colors.surface,
              },
            ]}
          >
            <MeterAvatar meter={KIND_DEFAULTS[kind]} />
            <Text variant="labelLarge">{t(`meterEditor.kinds.${kind}`)}</Text>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
