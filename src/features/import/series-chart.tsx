import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { takeSample } from '../../domain/import/cells/cell';
import type { ImportEntry, ImportSeries } from '../../domain/import/series/import-series';
import { toUnits } from '../../domain/numbers/micros';
import { useFormatter } from '../../i18n/formatter-context';
import { Column, Row } from '../../ui/layout';
import { useMeterColors } from '../../ui/meter-colors';
import { Text } from '../../ui/text';

const HEIGHT = 56;
const STROKE_WIDTH = 2;
const MAX_POINT_COUNT = 240;
const MAX_DECIMALS = 3;

/** Draws the file's values over time, with the first and the last one below. */
export const SeriesChart = memo(function SeriesChart({
  series,
  color,
}: {
  series: ImportSeries;
  color: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { mark, container } = useMeterColors(color);
  const [width, setWidth] = useState(0);
  const { entries, statedTimes, unit } = series;
  const edgeEntries = [entries[0], entries[entries.length - 1]];
  const points = [edgeEntries[0], ...takeSample(entries, MAX_POINT_COUNT), edgeEntries[1]];

  const [minValue = 0, maxValue = 0] = extent(points, ({ valueMicros }) => valueMicros);
  const baseline = series.kind === 'cumulative' ? minValue : Math.min(0, minValue);
  const scaleX = scaleLinear(
    edgeEntries.map(({ takenAt }) => takenAt),
    [STROKE_WIDTH, width - STROKE_WIDTH],
  );
  const scaleY = scaleLinear(
    [baseline, Math.max(maxValue, baseline + 1)],
    [HEIGHT - STROKE_WIDTH, STROKE_WIDTH],
  );
  const getX = ({ takenAt }: ImportEntry): number => scaleX(takenAt);
  const getY = ({ valueMicros }: ImportEntry): number => scaleY(valueMicros);
  const [first, last] = edgeEntries.map(({ valueMicros }) =>
    `${formatNumber(toUnits(valueMicros), MAX_DECIMALS)} ${unit ?? ''}`.trim(),
  );

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={t('import.chart', { first, last })}
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={HEIGHT}>
          <Path d={area(getX, HEIGHT, getY)(points) ?? ''} fill={container} />
          <Path
            d={line(getX, getY)(points) ?? ''}
            fill="none"
            stroke={mark}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Row justify="space-between">
        {[first, last].map((value, index) => (
          <Column key={index} fill gap="none" align={index === 0 ? 'flex-start' : 'flex-end'}>
            <Text variant="labelLarge">{value}</Text>
            <Text variant="bodySmall" tone="muted">
              {formatDate(statedTimes[index])}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
