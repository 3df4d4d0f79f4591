import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Meter } from '../domain/meters/meter';
import { Icon } from './icon';
import { useMeterColors } from './meter-colors';
import { getMeterIcon } from './meter-icons';
import { radius } from './theme';

interface MeterAvatarProps {
  meter: Pick<Meter, 'color' | 'icon'>;
  size?: number;
}

export function MeterAvatar({ meter, size = 40 }: MeterAvatarProps): ReactElement {
  const colors = useMeterColors(meter.color);
  return (
    <View style={[styles.avatar, { width: size, height: size, backgroundColor: colors.container }]}>
      <Icon source={getMeterIcon(meter.icon)} size={size * 0.55} color={colors.onContainer} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
