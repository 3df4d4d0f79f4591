import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isReadingMissing, type HandoverMeter } from '../../domain/moving/handover';
import { createWallClock, type LocalDate } from '../../domain/time/local-date';
import { toInstant } from '../../domain/time/time-zone';
import { appendTariffName } from '../../i18n/describe-reading';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import { Card, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { Text } from '../../ui/text';
import { openBackdatedReadingForm, openReadingForm } from '../meters/meter-routes';

const BACKDATED_READING_TIME = '12:00';

interface HandoverDates {
  date: LocalDate;
  today: LocalDate;
}

export function HandoverReadings({
  meters,
  ...dates
}: HandoverDates & { meters: HandoverMeter[] }): ReactElement {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatter();
  return (
    <Section title={t('moving.readingsOn', { date: formatLocalDate(dates.date) })}>
      {meters.some(isReadingMissing) && (
        <Text tone="muted">
          {t(dates.date > dates.today ? 'moving.futureHint' : 'moving.missingHint')}
        </Text>
      )}
      <Card isList>
        {meters.map((entry) => (
          <HandoverRow key={entry.meter.id} entry={entry} {...dates} />
        ))}
      </Card>
    </Section>
  );
}

function HandoverRow({
  entry,
  date,
  today,
}: HandoverDates & { entry: HandoverMeter }): ReactElement {
  const { t } = useTranslation();
  const { formatReading, timeZone } = useFormatter();
  const { meter, serial, counters } = entry;
  const readings = counters.flatMap(({ reading }) => reading ?? []);
  const values = counters.map(({ tariff, reading }) =>
    appendTariffName(
      t,
      reading ? formatReading(reading.valueMicros, meter) : t('moving.notRead'),
      tariff,
    ),
  );
  const status = readings.length > 0 ? joinDetails(values) : t('moving.notRead');
  const row = {
    title: meter.name,
    description: serial ? `${status}\n${t('meters.serial', { serial })}` : status,
    leading: <MeterAvatar meter={meter} />,
  };

  const openForm = (): void => {
    // The other tariff's value is added to the reading that exists.
    if (readings.length > 0) openReadingForm(meter.id, readings[0].takenAt);
    else if (date === today) openReadingForm(meter.id);
    else
      openBackdatedReadingForm(
        meter.id,
        toInstant(createWallClock(date, BACKDATED_READING_TIME), timeZone),
      );
  };
  if (readings.length === counters.length)
    return <ListRow {...row} trailing={<Icon source={CircleCheck} tone="positive" />} />;
  if (!isReadingMissing(entry) || date > today) return <ListRow {...row} />;
  return (
    <ListRow
      {...row}
      accessibilityHint={t('readings.add')}
      trailing={<Icon source={Plus} />}
      onPress={openForm}
    />
  );
}
