import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getToneColor, type Tone } from './text';
import { useAppTheme } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index bundles all icons. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  source: Source,
  size = 22,
  tone = 'normal',
  color,
}: IconProps): ReactElement {
  const theme = useAppTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={color ?? getToneColor(theme, tone)} />
    </View>
  );
});
