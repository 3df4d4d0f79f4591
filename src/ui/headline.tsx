import type { ReactElement } from 'react';

import { Column } from './layout';
import { Text, type Tone } from './text';

interface HeadlineProps {
  title: string;
  tone?: Tone;
  /** Makes screen readers announce changes of `title`. */
  isStatus?: boolean;
  /** False entries are skipped. */
  details: (string | false)[];
}

/** The statement that opens a screen or a card, with its explanation. */
export function Headline({ title, tone, isStatus, details }: HeadlineProps): ReactElement {
  return (
    <Column gap="xs">
      <Text role={isStatus ? 'status' : undefined} variant="titleLarge" tone={tone}>
        {title}
      </Text>
      {details.filter(Boolean).map((detail, index) => (
        <Text key={index} tone="muted">
          {detail}
        </Text>
      ))}
    </Column>
  );
}
