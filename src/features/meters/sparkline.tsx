import { range as listIntegers } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { measureUse, type Curve } from '../../domain/curve/curve';
import { getPeriod } from '../../domain/time/periods';
import { useFormatter } from '../../i18n/formatter-context';
import { useMeterColors } from '../../ui/meter-colors';
import { useAppTheme } from '../../ui/theme';

const MONTH_COUNT = 12;
const HEIGHT = 36;
const BAR_WIDTH = 6;
const BAR_STEP = 8;
const MIN_BAR_HEIGHT = 2;

/** Draws the twelve months up to the end of `curve`, which must not be empty. */
export const Sparkline = memo(function Sparkline({
  curve,
  color,
}: {
  curve: Curve;
  color: string;
}): ReactElement {
  const { timeZone } = useFormatter();
  const { colors } = useAppTheme();
  const { mark } = useMeterColors(color);
  const lastInstant = curve.times[curve.times.length - 1] - 1;
  const months = listIntegers(1 - MONTH_COUNT, 1).map((offset) =>
    measureUse(curve, getPeriod(lastInstant, 'month', timeZone, offset)),
  );
  const amounts = months.map((month) => month.amount);
  const scaleY = scaleLinear(
    [Math.min(0, ...amounts), Math.max(Number.EPSILON, ...amounts)],
    [HEIGHT - MIN_BAR_HEIGHT, 0],
  );

  return (
    <View aria-hidden>
      <Svg width={(MONTH_COUNT - 1) * BAR_STEP + BAR_WIDTH} height={HEIGHT}>
        {months.map(({ amount, coverage }, index) => (
          <Rect
            key={index}
            x={index * BAR_STEP}
            y={scaleY(Math.max(0, amount))}
            width={BAR_WIDTH}
            height={Math.abs(scaleY(amount) - scaleY(0)) + MIN_BAR_HEIGHT}
            rx={1.5}
            fill={coverage === 'none' ? colors.outlineVariant : mark}
            opacity={coverage === 'partial' ? 0.4 : 1}
          />
        ))}
      </Svg>
    </View>
  );
});
