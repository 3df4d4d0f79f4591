import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findMeter } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import type { Factor, VirtualSource } from '../../domain/meters/virtual-source';
import { useFormatter } from '../../i18n/formatter-context';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { useHousehold } from '../shell/store-context';

export function VirtualFormula({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('virtualMeters.calculatedFrom')}>
      <Card isList>
        {meter.sources.map((source, index) => (
          <SourceRow key={index} source={source} />
        ))}
      </Card>
    </Section>
  );
}

function SourceRow({ source }: { source: VirtualSource }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLocalDate, formatUnambiguousNumber } = useFormatter();
  const meter = findMeter(useHousehold(), source.meterId);
  if (!meter) return null;

  const describeFactor = ({ name, value, changes, isDivisor }: Factor): string =>
    [
      `${isDivisor ? '÷' : '×'} ${formatUnambiguousNumber(value)} ${name}`,
      ...changes.map((change) =>
        t('virtualMeters.valueFromDate', {
          value: formatUnambiguousNumber(change.value),
          date: formatLocalDate(change.from),
        }),
      ),
    ].join('; ');
  const details = [
    source.tariff && t(`readings.tariff.${source.tariff}`),
    ...source.factors.map(describeFactor),
    source.installedOn &&
      `${t('virtualMeters.installedOn')} ${formatLocalDate(source.installedOn)}`,
  ];
  return (
    <ListRow
      title={`${source.sign > 0 ? '+' : '−'} ${meter.name}`}
      description={details.filter(Boolean).join('\n')}
      leading={<MeterAvatar meter={meter} />}
      onPress={() => router.push(`/meters/${meter.id}`)}
    />
  );
}
