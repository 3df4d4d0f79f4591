import { array, number, object, string, tuple } from 'yup';

import { buildCounterCurve } from '../../../src/domain/curve/counter-curve';
import { localDateSchema } from '../../../src/domain/field-schemas';
import { forecastUse, type UseForecast } from '../../../src/domain/forecast/forecast-use';
import { METER_KINDS } from '../../../src/domain/meters/meter';
import { toMicros } from '../../../src/domain/numbers/micros';
import { buildCounterLog } from '../../../src/domain/readings/counter-log';
import { createReading } from '../../../src/domain/readings/reading';
import { createSeries } from '../../../src/domain/readings/reading-series';
import { getStartOfDate } from '../../../src/domain/time/local-date';

const requestSchema = object({
  kind: string().required().oneOf(METER_KINDS),
  zone: string().required(),
  readings: array(tuple([localDateSchema, number().required()]).required()).required(),
  from: localDateSchema,
  to: localDateSchema,
});

export function answerRequest(request: unknown): Pick<UseForecast, 'total' | 'low' | 'high'> {
  const { kind, zone, readings, from, to } = requestSchema.validateSync(request);
  const series = createSeries(
    readings.map(([date, value]) =>
      createReading({
        meterId: kind,
        takenAt: getStartOfDate(date, zone),
        valueMicros: toMicros(value),
      }),
    ),
  );
  const curve = buildCounterCurve(buildCounterLog(series, [], 'single'), false);
  const range = { start: getStartOfDate(from, zone), end: getStartOfDate(to, zone) };
  const { total, low, high } = forecastUse(curve, kind, zone, range);
  return { total, low, high };
}
