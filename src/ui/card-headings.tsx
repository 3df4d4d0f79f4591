import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MeterStyle } from '../domain/styling/plan-style-import';
import { Icon, type IconSource } from './icon';
import { Column, Row } from './layout';
import { MeterAvatar } from './meter-avatar';
import { Text } from './text';

interface HeadingProps {
  title: string;
  /** The `aria-level`. Without it, `title` is plain text, as it must be inside a button. */
  level?: 2 | 3;
}

function HeadingText({ title, level }: HeadingProps): ReactElement {
  return (
    <Text role={level && 'heading'} aria-level={level} variant="titleMedium">
      {title}
    </Text>
  );
}

interface IconHeadingProps extends HeadingProps {
  icon: IconSource;
}

export function IconHeading({ icon, ...heading }: IconHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <Icon source={icon} />
      <HeadingText {...heading} />
    </Row>
  );
}

interface MeterHeadingProps extends HeadingProps {
  meter: MeterStyle;
  subtitle?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function MeterHeading({
  meter,
  subtitle,
  trailing,
  style,
  ...heading
}: MeterHeadingProps): ReactElement {
  return (
    <Row gap="md" style={style}>
      <MeterAvatar meter={meter} />
      <Column gap="none" fill>
        <HeadingText {...heading} />
        {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      </Column>
      {trailing}
    </Row>
  );
}
