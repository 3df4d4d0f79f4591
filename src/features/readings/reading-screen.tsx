import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listReadingsAt } from '../../db/reading-queries';
import type { Meter } from '../../domain/meters/meter';
import type { Reading } from '../../domain/readings/reading';
import type { Instant } from '../../domain/time/time-range';
import { Screen } from '../../ui/screen';
import { useRouteMeter } from '../meters/meter-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useStore } from '../shell/store-context';
import { FillUpForm } from '../vehicles/fill-up-screen';
import { CounterReadingForm } from './counter-reading-form';
import { UsageEntryForm } from './usage-entry-form';

const NO_READINGS: Reading[] = [];

export function ReadingScreen(): ReactElement {
  const meter = useRouteMeter();
  const { takenAt } = useLocalSearchParams<{ takenAt?: string }>();
  if (!meter) return <NotFoundScreen />;
  if (takenAt === undefined)
    return <ReadingForm key={meter.id} meter={meter} storedReadings={NO_READINGS} />;
  return <StoredReadingLoader meter={meter} takenAt={Number(takenAt)} />;
}

function StoredReadingLoader({ meter, takenAt }: { meter: Meter; takenAt: Instant }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  // Loaded once: the form keeps editing what it opened with.
  const { data: readings } = useQuery({
    queryKey: ['editedReadings', meter.id, takenAt],
    queryFn: () => store.read((database) => listReadingsAt(database, meter.id, takenAt)),
    staleTime: Infinity,
    throwOnError: true,
  });
  if (!readings) return <Screen title={t('readings.edit')} subtitle={meter.name} />;
  return readings.length > 0 ? (
    <ReadingForm meter={meter} storedReadings={readings} />
  ) : (
    <NotFoundScreen />
  );
}

const ReadingForm = memo(function ReadingForm(props: {
  meter: Meter;
  storedReadings: Reading[];
}): ReactElement {
  switch (props.meter.mode) {
    case 'counter':
    case 'tank':
      return <CounterReadingForm {...props} />;
    case 'usage':
      return <UsageEntryForm {...props} />;
    case 'vehicle':
      return <FillUpForm meter={props.meter} />;
    case 'virtual':
      return <NotFoundScreen />;
  }
});
