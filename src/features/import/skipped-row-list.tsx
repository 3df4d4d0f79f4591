import { groups } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPlan } from '../../domain/import/plan/plan-import';
import type { SkippedRow } from '../../domain/import/series/import-series';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Text } from '../../ui/text';

const INITIAL_ROW_COUNT = 5;
const MAX_QUOTED_LENGTH = 40;

/** Groups by reason, so that thousands of duplicates cannot hide one bad date. */
export function SkippedRowList({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const rowsByReason = useMemo(() => groups(plan.skippedRows, ({ reason }) => reason), [plan]);
  const describeRow = ({ tableName, rowNumber, seriesName, text }: SkippedRow): string =>
    joinDetails([
      tableName,
      t('import.rowNumber', { number: rowNumber }),
      plan.counters.length > 1 && seriesName,
      text && t('import.quoted', { text: text.slice(0, MAX_QUOTED_LENGTH) }),
    ]);

  return (
    <Column gap="md">
      {rowsByReason.map(([reason, rows]) => (
        <Card key={reason}>
          <Column gap="none">
            <Text variant="titleSmall">{`${t(`importProblems.skipReasons.${reason}.title`)} (${formatNumber(rows.length)})`}</Text>
            <Text tone="muted">{t(`importProblems.skipReasons.${reason}.message`)}</Text>
          </Column>
          <Column gap="xs">
            <PagedList
              items={rows}
              initialCount={INITIAL_ROW_COUNT}
              renderItem={(row) => <Text>{describeRow(row)}</Text>}
            />
          </Column>
        </Card>
      ))}
    </Column>
  );
}
