import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KIND_DEFAULTS } from '../../domain/meters/meter';
import { toMicros } from '../../domain/numbers/micros';
import { useFormatter } from '../../i18n/formatter-context';
import { CounterDisplay } from '../../ui/counter-display';
import { Icon, type IconSource } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { MeterAvatar } from '../../ui/meter-avatar';
import { SampleBars } from '../../ui/sample-bars';
import { Text } from '../../ui/text';

const ILLUSTRATED_KINDS = ['electricity', 'gas', 'water', 'heat'] as const;
const SAMPLE_READING = 24_318.6;
const SAMPLE_REFUND = 64;

export function MetersIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="space-evenly" wrap>
      {ILLUSTRATED_KINDS.map((kind) => (
        <Column key={kind} gap="xs" align="center">
          <MeterAvatar meter={KIND_DEFAULTS[kind]} size={52} />
          <Text variant="labelMedium">{t(`meterEditor.kinds.${kind}`)}</Text>
        </Column>
      ))}
    </Row>
  );
}

export function ReadingIllustration(): ReactElement {
  return (
    <Row justify="center">
      <CounterDisplay
        size="large"
        meter={{ ...KIND_DEFAULTS.electricity, wholeDigits: null }}
        valueMicros={toMicros(SAMPLE_READING)}
      />
    </Row>
  );
}

export function ChartIllustration(): ReactElement {
  return <SampleBars color={KIND_DEFAULTS.gas.color} height={112} />;
}

export function BillIllustration(): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatter().formatMoney(SAMPLE_REFUND, 0);
  return <SuccessMessage icon={Wallet} message={t('billing.household.refund', { amount })} />;
}

export function BackupIllustration(): ReactElement {
  const { t } = useTranslation();
  return <SuccessMessage icon={ShieldCheck} message={t('backup.state.current')} />;
}

function SuccessMessage({ icon, message }: { icon: IconSource; message: string }): ReactElement {
  return (
    <Column gap="sm" align="center">
      <Icon source={icon} size={48} tone="positive" />
      <Text variant="titleMedium" tone="positive" style={styles.centered}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
