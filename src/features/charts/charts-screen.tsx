import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/theme';
import { ChartList } from './chart-list';
import { openChartEditor } from './chart-routes';
import { useResolvedSelection, useStoredSelection } from './chart-selection';
import { IntervalPicker } from './interval-picker';
import { NoCharts } from './no-charts';
import { SubjectPicker } from './subject-picker';
import { TemperatureSwitch } from './temperature-switch';
import { useIsShort } from './use-is-short';

export function ChartsScreen(): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const [selection, updateSelection] = useStoredSelection();
  const { subjects, subject, context } = useResolvedSelection(selection);

  const subjectPicker = subject && (
    <SubjectPicker
      subjects={subjects}
      subject={subject}
      onChange={(subjectKey) => updateSelection({ subjectKey })}
    />
  );
  if (!context) {
    return (
      <Screen isTab width="wide" title={t('charts.title')}>
        {subjectPicker}
        <NoCharts subject={subject} />
      </Screen>
    );
  }

  const controls = (
    <Row wrap align="flex-start" style={!isShort && styles.fixedControls}>
      <View style={styles.subject}>{subjectPicker}</View>
      <View style={styles.interval}>
        <IntervalPicker context={context} onChange={(interval) => updateSelection({ interval })} />
      </View>
    </Row>
  );
  const header = (
    <>
      {isShort && controls}
      <TemperatureSwitch
        context={context}
        onChange={(showsTemperature) => updateSelection({ showsTemperature })}
        style={styles.temperature}
      />
    </>
  );
  return (
    <Screen
      isTab
      width="wide"
      isScrollable={false}
      title={t('charts.title')}
      actions={
        <IconButton
          label={t('charts.edit.title')}
          icon={SlidersHorizontal}
          onPress={openChartEditor}
        />
      }
    >
      {!isShort && controls}
      <ChartList context={context} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixedControls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  subject: { flexGrow: 1, flexBasis: 260 },
  interval: { flexGrow: 1, flexShrink: 1, flexBasis: 660 },
  temperature: { marginVertical: spacing.md / 2 },
});
