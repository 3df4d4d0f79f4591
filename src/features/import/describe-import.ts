import type { TFunction } from 'i18next';

import type { ImportQuestion } from '../../domain/import/analyze-import';
import {
  ImportRefusal,
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  MAX_SERIES_COUNT,
  MAX_UNPACKED_BYTES,
  MEGABYTE,
} from '../../domain/import/refusal';
import type { ImportSeries } from '../../domain/import/series/import-series';
import type { MeterKind, MeterMode } from '../../domain/meters/meter';
import { getRootCauseMessage } from '../../i18n/describe-failure';
import type { Formatter } from '../../i18n/formatter';

type LimitName = 'maxRows' | 'maxColumns' | 'maxSeries' | 'maxMegabytes' | 'maxUnpackedMegabytes';

export function formatLimits({ formatNumber }: Formatter): Record<LimitName, string> {
  return {
    maxRows: formatNumber(MAX_ROW_COUNT),
    maxColumns: formatNumber(MAX_COLUMN_COUNT),
    maxSeries: formatNumber(MAX_SERIES_COUNT),
    maxMegabytes: formatNumber(MAX_FILE_BYTES / MEGABYTE),
    maxUnpackedMegabytes: formatNumber(MAX_UNPACKED_BYTES / MEGABYTE),
  };
}

export function describeReadFailure(t: TFunction, formatter: Formatter, error: unknown): string {
  return error instanceof ImportRefusal
    ? t(`importProblems.refusals.${error.refusalCause}`, {
        ...formatLimits(formatter),
        rowNumber: error.rowNumber,
      })
    : t('importProblems.readFailure', { cause: getRootCauseMessage(error) });
}

export function getColumnTitle(t: TFunction, name: string, columnIndex: number): string {
  return name || t('import.columnNumber', { number: columnIndex + 1 });
}

export function describeQuestion(
  t: TFunction,
  question: ImportQuestion,
  allSeries: readonly ImportSeries[],
): string {
  const series = allSeries.find(({ id }) => question.seriesIds.includes(id));
  return t(`importProblems.questions.${question.type}`, {
    name: series ? getColumnTitle(t, series.name, series.columnIndex) : '',
    text: question.type === 'seriesKind' ? '' : question.text,
  });
}

export function getDefaultMeterName(t: TFunction, kind: MeterKind, mode?: MeterMode): string {
  if (mode === 'tank' || mode === 'vehicle') return t(`purchases.modes.${mode}`);
  return kind === 'other' ? t('import.roles.meter') : t(`meterEditor.kinds.${kind}`);
}
