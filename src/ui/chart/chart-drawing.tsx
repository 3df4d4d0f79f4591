import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { FONT_FAMILY } from '../theme';
import type { ChartLabel, ChartShape } from './chart-shapes';

interface ChartDrawingProps {
  width: number;
  height: number;
  shapes: ChartShape[];
  labels?: ChartLabel[];
  fontSize?: number;
}

/** Draws geometry as it is. Decorative: the control around it carries the values. */
export const ChartDrawing = memo(function ChartDrawing({
  width,
  height,
  shapes,
  labels,
  fontSize,
}: ChartDrawingProps): ReactElement {
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={width} height={height}>
        {shapes.map(({ path, fill = 'none', dash, ...paint }, index) => (
          <Path
            key={index}
            {...paint}
            d={path}
            fill={fill}
            strokeDasharray={dash}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {labels?.map(({ text, x, y, anchor, color }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fill={color}
            fontFamily={FONT_FAMILY}
            fontSize={fontSize}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
