import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../i18n/formatter-context';
import type { ChartLocale } from './chart-labels';

export function useChartLocale(): ChartLocale {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => ({ t, formatter }), [t, formatter]);
}
