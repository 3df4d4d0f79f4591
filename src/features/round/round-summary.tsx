import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveMeters } from '../../domain/meters/arrangement';
import {
  findRoundReading,
  getStepKey,
  type RoundReading,
  type RoundStep,
} from '../../domain/readings/reading-round';
import type { Instant } from '../../domain/time/time-range';
import { appendTariffName, describeDelta } from '../../i18n/describe-reading';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { openReadingForm } from '../meters/meter-routes';
import { useHousehold } from '../shell/store-context';
import { UnusualUseNotice } from '../unusual-use/unusual-use-notice';

interface RoundSummaryProps {
  steps: readonly RoundStep[];
  startedAt: Instant;
}

interface StepResult {
  step: RoundStep;
  reading: RoundReading | null;
}

export function RoundSummary({ steps, startedAt }: RoundSummaryProps): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const results = steps.map((step) => ({
    step,
    reading: findRoundReading(household, step, startedAt),
  }));
  const savedCount = results.filter(({ reading }) => reading !== null).length;
  return (
    <Screen
      title={t('round.title')}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="headlineSmall">
          {t('round.saved', { count: savedCount })}
        </Text>
        <Text variant="bodyLarge" tone="muted">
          {t('round.summaryHint')}
        </Text>
      </Column>
      {listActiveMeters(household).map((meter) => (
        <UnusualUseNotice key={meter.id} meter={meter} since={startedAt} />
      ))}
      <Card isList>
        {results.map((result) => (
          <ResultRow key={getStepKey(result.step)} {...result} />
        ))}
      </Card>
    </Screen>
  );
}

function ResultRow({ step: { meter, tariff }, reading }: StepResult): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const describeReading = ({ valueMicros, delta }: RoundReading): string => {
    const value = formatter.formatReading(valueMicros, meter);
    if (!delta) return value;
    return `${value}\n${describeDelta(t, formatter, delta, meter.unit)}`;
  };
  return (
    <ListRow
      leading={<MeterAvatar meter={meter} />}
      title={appendTariffName(t, meter.name, tariff)}
      description={reading ? describeReading(reading) : t('round.skipped')}
      onPress={() => openReadingForm(meter.id, reading?.takenAt)}
    />
  );
}
