import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  listArrangedCharts,
  moveChart,
  type ArrangedChart,
} from '../../domain/charts/chart-arrangement';
import { IconButton } from '../../ui/button';
import { getChartTitle } from '../../ui/chart/describe-chart';
import { NameDialog } from '../../ui/form/name-dialog';
import { Column } from '../../ui/layout';
import type { MenuItem } from '../../ui/overlay/menu-button';
import { useConfirmation } from '../../ui/overlay/use-confirmation';
import { ReorderList } from '../../ui/reorder-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useHousehold } from '../shell/store-context';
import { useWrite } from '../shell/use-write';

export function EditChartsScreen(): ReactElement {
  const { t } = useTranslation();
  const { chartConfigs } = useHousehold();
  const write = useWrite();
  const confirmAction = useConfirmation();
  const [renamedChart, setRenamedChart] = useState<ArrangedChart | null>(null);
  const charts = useMemo(() => listArrangedCharts(chartConfigs), [chartConfigs]);

  const saveCharts = (changedCharts: ArrangedChart[]): Promise<boolean> =>
    write((writer) => writer.saveRecords('chartConfigs', changedCharts));

  const renameChart = async (chart: ArrangedChart, title: string | null): Promise<void> => {
    if (await saveCharts([{ ...chart, title }])) setRenamedChart(null);
  };

  const confirmReset = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('charts.edit.resetTitle'),
      message: t('charts.edit.resetMessage'),
      confirmLabel: t('charts.edit.reset'),
    });
    const configIds = chartConfigs.map((config) => config.id);
    if (isConfirmed) await write((writer) => writer.deleteRecords('chartConfigs', configIds));
  };

  const listCommands = (chart: ArrangedChart): MenuItem[] => {
    const rename = {
      label: t('common.rename'),
      icon: Pencil,
      onPress: () => setRenamedChart(chart),
    };
    const restoreName = {
      label: t('charts.edit.restoreName'),
      icon: RotateCcw,
      onPress: () => void renameChart(chart, null),
    };
    return chart.title === null ? [rename] : [rename, restoreName];
  };

  const renderRowContent = (chart: ArrangedChart): ReactElement => {
    const title = getChartTitle(t, chart);
    return (
      <>
        <Column gap="none" fill>
          <Text variant="bodyLarge" tone={chart.visible ? 'normal' : 'muted'}>
            {title}
          </Text>
          {!chart.visible && (
            <Text variant="bodySmall" tone="muted">
              {t('charts.edit.hidden')}
            </Text>
          )}
        </Column>
        <IconButton
          label={t(chart.visible ? 'charts.edit.hide' : 'charts.edit.show', { title })}
          icon={chart.visible ? Eye : EyeOff}
          onPress={() => void saveCharts([{ ...chart, visible: !chart.visible }])}
        />
      </>
    );
  };

  return (
    <Screen
      title={t('charts.edit.title')}
      isScrollable={false}
      actions={
        <IconButton
          label={t('charts.edit.resetAll')}
          icon={RotateCcw}
          disabled={chartConfigs.length === 0}
          onPress={() => void confirmReset()}
        />
      }
    >
      <ReorderList
        items={charts}
        getKey={(chart) => chart.id}
        getLabel={(chart) => getChartTitle(t, chart)}
        getMenuItems={listCommands}
        renderContent={renderRowContent}
        onMove={(fromIndex, toIndex) => void saveCharts(moveChart(charts, fromIndex, toIndex))}
        header={
          <Text tone="muted" style={styles.hint}>
            {t('charts.edit.hint')}
          </Text>
        }
      />
      {renamedChart && (
        <NameDialog
          title={t('common.rename')}
          initialName={getChartTitle(t, renamedChart)}
          onSubmit={(title) => void renameChart(renamedChart, title)}
          onDismiss={() => setRenamedChart(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.lg },
});
