import { range as listIntegers, rollups } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { measureUse, type Curve } from '../../domain/curve/curve';
import { getPeriod } from '../../domain/time/periods';
import { useFormatter } from '../../i18n/formatter-context';
import { useMeterColors } from '../../ui/meter-colors';
import { useAppTheme } from '../../ui/theme';

const MONTH_COUNT = 12;
const HEIGHT = 36;
const BAR_WIDTH = 6;
const BAR_STEP = 8;

/** A bar's outline rounds its corners and is its minimum height. */
const STROKE_WIDTH = 2;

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
    [HEIGHT - STROKE_WIDTH / 2, STROKE_WIDTH / 2],
  );
  const bars = months.map(({ amount, coverage }, index) => {
    const left = index * BAR_STEP + STROKE_WIDTH / 2;
    const path = `M${left},${scaleY(0)}h${BAR_WIDTH - STROKE_WIDTH}V${scaleY(amount)}H${left}Z`;
    return { coverage, path };
  });
  // Each SVG element is a native view, so bars that look alike share one.
  const pathsByCoverage = rollups(
    bars,
    (group) => group.map(({ path }) => path).join(''),
    ({ coverage }) => coverage,
  );

  return (
    <View aria-hidden>
      <Svg width={(MONTH_COUNT - 1) * BAR_STEP + BAR_WIDTH} height={HEIGHT}>
        {pathsByCoverage.map(([coverage, path]) => {
          const paint = coverage === 'none' ? colors.outlineVariant : mark;
          return (
            <Path
              key={coverage}
              d={path}
              fill={paint}
              stroke={paint}
              strokeWidth={STROKE_WIDTH}
              strokeLinejoin="round"
              opacity={coverage === 'partial' ? 0.4 : 1}
            />
          );
        })}
      </Svg>
    </View>
  );
});
