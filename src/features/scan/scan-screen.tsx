import type { ReactElement } from 'react';

import { useRouteMeter } from '../meters/meter-routes';
import { CounterReadingForm } from '../readings/counter-reading-form';
import { NotFoundScreen } from '../shell/not-found-screen';

/** Add reading, with the scanner open above it. */
export function ScanScreen(): ReactElement {
  const meter = useRouteMeter();
  if (meter?.mode !== 'counter') return <NotFoundScreen />;
  return <CounterReadingForm key={meter.id} meter={meter} storedReadings={[]} startsWithScan />;
}
