import { range as listIntegers } from 'd3-array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sumSeries, type ChartData } from '../../domain/charts/chart-data';
import { IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { describeWeekDates, getPositionName } from '../../ui/chart/chart-labels';
import { estimateTextWidth } from '../../ui/chart/chart-shapes';
import { describeValues, type ValueRow } from '../../ui/chart/describe-chart';
import { useChartLocale } from '../../ui/chart/use-chart-locale';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing, useAppTheme } from '../../ui/theme';

const PAGE_SIZE = 31;
const MIN_COLUMN_WIDTH = 64;

/** Slightly below the real sizes, since `estimateTextWidth` errs on the wide side. */
const LABEL_FONT_SIZE = 11;
const VALUE_FONT_SIZE = 13;

interface TableCellProps {
  role: 'columnheader' | 'rowheader' | 'cell';
  text: string;
  note?: string | null;
  /** Set for a column of numbers, which is aligned to the right. */
  numericWidth?: number;
}

function TableCell({ role, text, note, numericWidth }: TableCellProps): ReactElement {
  const isHeader = role === 'columnheader';
  const isNumeric = numericWidth !== undefined;
  const textStyle = isNumeric && styles.numericText;
  return (
    <View
      role={role}
      style={isNumeric ? [styles.numericCell, { width: numericWidth }] : styles.periodCell}
    >
      <Text
        variant={isHeader ? 'labelMedium' : 'bodyMedium'}
        tone={isHeader ? 'muted' : 'normal'}
        style={textStyle}
      >
        {text}
      </Text>
      {note && (
        <Text variant="bodySmall" tone="muted" style={textStyle}>
          {note}
        </Text>
      )}
    </View>
  );
}

interface TableRowProps extends ValueRow {
  name: string;
  weekDates: string | null;
  columnWidths: number[];
}

/** `weekDates` is too long for the first column, so it spans the row beneath the cells. */
function TableRow({ name, weekDates, note, cells, columnWidths }: TableRowProps): ReactElement {
  const { t } = useTranslation();
  const borderColor = useAppTheme().colors.outlineVariant;
  return (
    <View role="row" style={[styles.row, styles.bodyRow, { borderColor }]}>
      <Row gap="xs">
        <TableCell role="rowheader" text={name} note={weekDates ? null : note} />
        {cells.map((cell, index) => (
          <TableCell
            key={index}
            role="cell"
            text={cell.text ?? t('charts.table.noData')}
            note={cell.note}
            numericWidth={columnWidths[index]}
          />
        ))}
      </Row>
      {weekDates && (
        <Text role="rowheader" variant="bodySmall" tone="muted">
          {note ? `${weekDates} · ${note}` : weekDates}
        </Text>
      )}
    </View>
  );
}

/** Lists a chart's values from its first to its last, a page at a time. */
export const ChartTable = memo(function ChartTable({ data }: { data: ChartData }): ReactElement {
  const locale = useChartLocale();
  const { t, formatter } = locale;
  const { fontScale } = useWindowDimensions();
  const [page, setPage] = useState({ data, offset: 0 });

  const totals = sumSeries(data.series);
  const firstIndex = totals.findIndex(Number.isFinite);
  const rowCount = totals.findLastIndex(Number.isFinite) - firstIndex + 1;
  const offset = page.data === data ? page.offset : 0;
  const endOffset = Math.min(offset + PAGE_SIZE, rowCount);
  const rows = listIntegers(firstIndex + offset, firstIndex + endOffset).map((index) => ({
    ...describeValues(locale, data, index),
    name: getPositionName(locale, data.axis, index),
    weekDates: describeWeekDates(locale, data.axis, index),
  }));
  const columnWidths = rows[0].cells.map(({ label }, index) => {
    const labelWidths = label.split(' ').map((word) => estimateTextWidth(word, LABEL_FONT_SIZE));
    const valueWidths = rows.map(({ cells }) =>
      estimateTextWidth(cells[index].text ?? '', VALUE_FONT_SIZE),
    );
    return fontScale * Math.max(MIN_COLUMN_WIDTH, ...labelWidths, ...valueWidths);
  });

  const pager = rowCount > PAGE_SIZE && (
    <Row gap="none">
      <Text tone="muted">
        {t('charts.table.page', {
          first: formatter.formatNumber(offset + 1),
          last: formatter.formatNumber(endOffset),
          total: formatter.formatNumber(rowCount),
        })}
      </Text>
      <IconButton
        label={t('charts.table.previous')}
        icon={ChevronLeft}
        disabled={offset === 0}
        onPress={() => setPage({ data, offset: offset - PAGE_SIZE })}
      />
      <IconButton
        label={t('charts.table.next')}
        icon={ChevronRight}
        disabled={endOffset === rowCount}
        onPress={() => setPage({ data, offset: endOffset })}
      />
    </Row>
  );
  return (
    <Section title={t('charts.table.title')} action={pager}>
      <Card isList>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
          <View role="table" aria-label={t('charts.table.title')} style={styles.table}>
            <Row role="row" gap="xs" style={styles.row}>
              <TableCell role="columnheader" text={t('charts.table.period')} />
              {rows[0].cells.map(({ label }, index) => (
                <TableCell
                  key={index}
                  role="columnheader"
                  text={label}
                  numericWidth={columnWidths[index]}
                />
              ))}
            </Row>
            {rows.map((row, rowIndex) => (
              <TableRow key={rowIndex} {...row} columnWidths={columnWidths} />
            ))}
          </View>
        </ScrollView>
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: { minHeight: 40, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  bodyRow: { justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  periodCell: { width: 76, flexGrow: 2 },
  numericCell: { flexGrow: 1 },
  numericText: { textAlign: 'right' },
});
