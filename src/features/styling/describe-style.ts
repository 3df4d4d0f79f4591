import type { TFunction } from 'i18next';

import { MEGABYTE } from '../../domain/import/refusal';
import { PALETTE } from '../../domain/styling/palette';
import type { MeterStyle } from '../../domain/styling/plan-style-import';
import {
  MAX_STYLE_FILE_BYTES,
  MAX_STYLE_ROW_COUNT,
  StyleFileRefusal,
} from '../../domain/styling/read-style-file';
import type { Formatter } from '../../i18n/formatter';
import { isMeterIconName } from '../../ui/meter-icons';
import { describeReadFailure } from '../import/describe-import';

export function describeStyle(t: TFunction, { color, icon }: MeterStyle): string {
  const paletteEntry = PALETTE.find((entry) => entry.color === color);
  const colorLabel = paletteEntry ? t(`styling.colors.${paletteEntry.name}`) : color.toUpperCase();
  return `${colorLabel}, ${isMeterIconName(icon) ? t(`styling.icons.${icon}`) : icon}`;
}

export function describeStyleFileFailure(
  t: TFunction,
  formatter: Formatter,
  error: unknown,
): string {
  if (!(error instanceof StyleFileRefusal)) return describeReadFailure(t, formatter, error);
  return t(`styling.file.refusals.${error.refusalCause}`, {
    maxRows: formatter.formatNumber(MAX_STYLE_ROW_COUNT),
    maxMegabytes: formatter.formatNumber(MAX_STYLE_FILE_BYTES / MEGABYTE),
  });
}
