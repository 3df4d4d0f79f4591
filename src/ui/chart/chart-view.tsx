import { minIndex } from 'd3-array';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import type { ChartData } from '../../domain/charts/chart-data';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { spacing, useAppTheme } from '../theme';
import { ChartDrawing } from './chart-drawing';
import { createChartGeometry, type ChartTarget } from './chart-geometry';
import { listLegendEntries, SWATCH_SIZE } from './chart-legend';
import { ChartScrubber } from './chart-scrubber';
import { ChartTooltip } from './chart-tooltip';
import { describeFinding, describeValues, toSpokenText } from './describe-chart';
import { useChartLocale } from './use-chart-locale';

const FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.5;

/** Until it is measured, a chart is assumed to fill a card on a phone, or one of two columns. */
const CARD_MARGINS = 4 * spacing.lg;
const MAX_ASSUMED_WIDTH = 540;

interface ChartViewProps {
  /** Spoken by screen readers. */
  label: string;
  data: ChartData;
  height: number;
  onPress?: () => void;
}

/** A chart with its legend, as wide as its parent. */
export function ChartView({ label, data, height, onPress }: ChartViewProps): ReactElement {
  const locale = useChartLocale();
  const palette = useAppTheme().colors;
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width - CARD_MARGINS, MAX_ASSUMED_WIDTH));
  const [selectedTarget, setSelectedTarget] = useState<ChartTarget>();

  const fontSize = FONT_SIZE * Math.min(window.fontScale, MAX_FONT_SCALE);
  const geometry = useMemo(
    () => createChartGeometry(locale, data, { width, height, fontSize, palette }),
    [locale, data, width, height, fontSize, palette],
  );
  const legend = useMemo(() => listLegendEntries(locale, data, palette), [locale, data, palette]);

  // A new geometry has new targets, which ends the selection.
  const { targets } = geometry;
  const selectedIndex = selectedTarget ? targets.indexOf(selectedTarget) : -1;
  const row = selectedIndex < 0 ? null : describeValues(locale, data, targets[selectedIndex].index);

  const stepSelection = (offset: number): void => {
    const origin = selectedIndex < 0 && offset < 0 ? targets.length : selectedIndex;
    setSelectedTarget(targets[Math.max(0, Math.min(origin + offset, targets.length - 1))]);
  };
  const updateWidth = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A browser reports a width of 0 for a screen that is covered.
    if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
  };

  return (
    <Column gap="sm" onLayout={updateWidth}>
      <View style={styles.plot}>
        <ChartScrubber
          label={label}
          value={{
            now: Math.max(0, selectedIndex),
            max: targets.length - 1,
            text: row ? toSpokenText(row) : describeFinding(locale, data),
          }}
          onPoint={(x) =>
            setSelectedTarget(targets[minIndex(targets, (target) => Math.abs(target.x - x))])
          }
          onStep={stepSelection}
          onClear={() => setSelectedTarget(undefined)}
          onPress={onPress}
        >
          <ChartDrawing {...geometry} />
          {row && <ChartTooltip row={row} x={targets[selectedIndex].x} geometry={geometry} />}
        </ChartScrubber>
      </View>
      {legend.length > 0 && (
        <Row wrap gap="xs">
          {legend.map((entry, index) => (
            <Row key={index} gap="xs" style={styles.legendEntry}>
              <ChartDrawing {...SWATCH_SIZE} shapes={entry.shapes} />
              <Text variant="bodySmall" tone="muted">
                {entry.label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A tall tooltip covers the legend.
  plot: { zIndex: 1 },
  legendEntry: { flexShrink: 1, marginRight: spacing.sm },
});
