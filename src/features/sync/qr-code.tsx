import { encodeQR } from 'qr';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { radius } from '../../ui/theme';

/** The quiet zone that the QR code standard requires. */
const BORDER_MODULE_COUNT = 4;
/** A whole number, so that no seams show between modules. */
const MODULE_SIZE = 7;

/** Always dark on light, because not every scanner reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const modules = useMemo(() => encodeQR(text, 'raw', { border: BORDER_MODULE_COUNT }), [text]);
  const path = modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  const size = modules.length * MODULE_SIZE;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules.length} ${modules.length}`}>
        <Rect width={modules.length} height={modules.length} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
});
