import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ChartContext } from '../../domain/charts/chart-context';
import { findTemperatureSeries } from '../../domain/charts/temperatures';
import { Card } from '../../ui/card';
import { SwitchRow } from '../../ui/form/switch-field';

interface TemperatureSwitchProps {
  context: ChartContext;
  onChange: (showsTemperature: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless the subject's readings carry temperatures. */
export function TemperatureSwitch({
  context,
  onChange,
  style,
}: TemperatureSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  if (!findTemperatureSeries(context)) return null;
  return (
    <Card isList style={style}>
      <SwitchRow
        label={t('charts.showTemperature')}
        icon={Thermometer}
        value={context.showsTemperature}
        onChange={onChange}
      />
    </Card>
  );
}
