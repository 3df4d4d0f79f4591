import { groups, sort, sum } from 'd3-array';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { createCheckpoint } from '../../../src/domain/import/checkpoint';
import { readImportSource } from '../../../src/domain/import/import-source';
import { ImportRefusal } from '../../../src/domain/import/refusal';
import type { ImportSeries } from '../../../src/domain/import/series/import-series';
import { toUnits } from '../../../src/domain/numbers/micros';
import { toLocalDate, toLocalTime } from '../../../src/domain/time/local-date';
import {
  describeQuestion,
  describeReadFailure,
} from '../../../src/features/import/describe-import';
import { createI18n } from '../../../src/i18n/create-i18n';
import { createFormatter } from '../../../src/i18n/formatter';
import { createEmptyHousehold, proposeImport } from '../../node/propose-import';

const { t } = createI18n('en');

function summarizeSeries(
  { name, unit, kind, entries, statedTimes }: ImportSeries,
  timeZone: string,
): object {
  const [first, last] = [entries[0], entries[entries.length - 1]].map(({ valueMicros }, index) => ({
    at: `${toLocalDate(statedTimes[index], timeZone)}T${toLocalTime(statedTimes[index], timeZone)}`,
    value: toUnits(valueMicros),
  }));
  const total =
    kind === 'interval' ? toUnits(sum(entries, ({ valueMicros }) => valueMicros)) : undefined;
  return { name, unit, kind, count: entries.length, first, last, sum: total };
}

/** Reports fill-ups as their two measured columns: the table's odometer, and each tank's amounts. */
function splitFillUps(allSeries: readonly ImportSeries[]): ImportSeries[] {
  const fillUpSeries = allSeries.filter(({ kind }) => kind === 'fillUp');
  const odometers = groups(
    fillUpSeries,
    ({ tableIndex, meterName }) => `${tableIndex}/${meterName}`,
  ).map(([, tanks]): ImportSeries => {
    const entries = sort(
      tanks.flatMap((tank) => tank.entries),
      ({ takenAt }) => takenAt,
    ).map((entry) => ({ ...entry, valueMicros: entry.purchase?.odometerMicros ?? NaN }));
    return {
      ...tanks[0],
      name: 'Odometer',
      kind: 'cumulative',
      unit: tanks[0].distanceUnit ?? null,
      entries,
      statedTimes: [entries[0].takenAt, entries[entries.length - 1].takenAt],
    };
  });
  const values = allSeries.map((series): ImportSeries =>
    series.kind === 'fillUp' ? { ...series, kind: 'interval' } : series,
  );
  return [...odometers, ...values];
}

/** Answers with what the import screen proposes before the user touches anything. */
export async function answerRequest({
  file,
  zone,
}: {
  file: string;
  zone?: string;
}): Promise<object> {
  const household = createEmptyHousehold(zone);
  const importFile = {
    name: basename(file),
    byteCount: (await stat(file)).size,
    readBytes: () => readFile(file),
  };
  try {
    const { series, questions, plan } = await proposeImport(
      await readImportSource(importFile, createCheckpoint()),
      household,
    );
    if (series.length === 0) throw new ImportRefusal('noReadings');
    return {
      series: splitFillUps(series).map((item) =>
        summarizeSeries(item, household.settings.timeZone),
      ),
      questions: questions.map((question) => describeQuestion(t, question, series)),
      skipped: plan.skippedRows.map(({ rowNumber, reason }) => ({ row: rowNumber, reason })),
    };
  } catch (error) {
    if (!(error instanceof ImportRefusal)) throw error;
    return {
      series: [],
      questions: [describeReadFailure(t, createFormatter('en-GB', household.settings), error)],
      skipped: [],
    };
  }
}
