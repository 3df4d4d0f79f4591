import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartContext } from '../../domain/charts/chart-context';
import {
  createCustomInterval,
  INTERVAL_TYPES,
  resolveInterval,
  stepInterval,
  type ChartInterval,
  type IntervalType,
} from '../../domain/charts/chart-interval';
import { Button, IconButton } from '../../ui/button';
import { describeRange } from '../../ui/chart/chart-labels';
import { useChartLocale } from '../../ui/chart/use-chart-locale';
import { SegmentedControl } from '../../ui/form/segmented-control';
import { Row } from '../../ui/layout';
import { spacing } from '../../ui/theme';
import { CustomIntervalDialog } from './custom-interval-dialog';

interface IntervalPickerProps {
  context: ChartContext;
  onChange: (interval: ChartInterval) => void;
}

export function IntervalPicker({ context, onChange }: IntervalPickerProps): ReactElement {
  const locale = useChartLocale();
  const { t } = locale;
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { interval, dataRange, timeZone } = context;
  const range = resolveInterval(interval, dataRange, timeZone);
  const rangeText = describeRange(locale, range);

  const selectType = (type: IntervalType): void => {
    if (type === 'custom') setIsChoosingDates(true);
    else if (type === 'all') onChange({ type });
    else onChange({ type, anchor: 'anchor' in interval ? interval.anchor : null });
  };
  const renderStepButton = (direction: 1 | -1): ReactElement => {
    const neighbor = stepInterval(interval, direction, dataRange, timeZone);
    return (
      <IconButton
        label={t(direction > 0 ? 'charts.interval.next' : 'charts.interval.previous')}
        icon={direction > 0 ? ChevronRight : ChevronLeft}
        disabled={!neighbor}
        onPress={() => neighbor && onChange(neighbor)}
      />
    );
  };

  return (
    <Row wrap gap="none" style={styles.picker}>
      <View style={styles.types}>
        <SegmentedControl
          label={t('charts.interval.label')}
          options={INTERVAL_TYPES.map((type) => ({
            value: type,
            label: t(`charts.interval.types.${type}`),
          }))}
          value={interval.type}
          onChange={selectType}
        />
      </View>
      <Row gap="none" style={styles.stepper}>
        {renderStepButton(-1)}
        <Button
          variant="text"
          label={rangeText}
          aria-label={`${rangeText}, ${t('charts.interval.choose')}`}
          onPress={() => setIsChoosingDates(true)}
          style={styles.range}
        />
        {renderStepButton(1)}
      </Row>
      {isChoosingDates && (
        <CustomIntervalDialog
          initialInterval={createCustomInterval(range, timeZone)}
          onSubmit={onChange}
          onDismiss={() => setIsChoosingDates(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { columnGap: spacing.md },
  types: { flexGrow: 3, flexShrink: 1, flexBasis: 340 },
  stepper: { flexGrow: 1, flexBasis: 280 },
  range: { flex: 1, paddingHorizontal: 0 },
});
