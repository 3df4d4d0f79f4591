import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, spacing, useAppTheme } from './theme';
import { useAnnouncement } from './use-announcement';

const APPEARANCE_BY_SEVERITY = {
  info: { icon: Info, tone: 'normal', background: 'surfaceVariant' },
  success: { icon: CircleCheck, tone: 'positive', background: 'positiveContainer' },
  warning: { icon: TriangleAlert, tone: 'warning', background: 'warningContainer' },
  error: { icon: CircleAlert, tone: 'error', background: 'errorContainer' },
} as const;

interface NoticeProps {
  severity?: keyof typeof APPEARANCE_BY_SEVERITY;
  title?: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ severity = 'info', title, message, children }: NoticeProps): ReactElement {
  const { icon, tone, background } = APPEARANCE_BY_SEVERITY[severity];
  const backgroundColor = useAppTheme().colors[background];
  useAnnouncement(severity === 'error' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor }]}>
      <Row accessible role={severity === 'error' ? 'alert' : 'status'} gap="md" align="flex-start">
        <Icon source={icon} size={20} tone={tone} />
        <Column gap="none" fill>
          {title ? <Text variant="titleSmall">{title}</Text> : null}
          <Text>{message}</Text>
        </Column>
      </Row>
      {children ? (
        <Row wrap justify="flex-end">
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
});
