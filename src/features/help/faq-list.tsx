import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FaqItem } from '../../i18n/faq/faq';
import { Card, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { spacing, useAppTheme } from '../../ui/theme';
import { FaqLinkButton } from './faq-link-button';

export function FaqList({ title, items }: { title: string; items: FaqItem[] }): ReactElement {
  const borderColor = useAppTheme().colors.outlineVariant;
  return (
    <Section title={title}>
      <Card isList>
        {items.map((item, index) => (
          <View key={item.question} style={index > 0 && [styles.divided, { borderColor }]}>
            <FaqRow item={item} isOpenByDefault={items.length === 1} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

function FaqRow({
  item,
  isOpenByDefault,
}: {
  item: FaqItem;
  isOpenByDefault: boolean;
}): ReactElement {
  const [isOpenByChoice, setIsOpenByChoice] = useState<boolean | null>(null);
  const isOpen = isOpenByChoice ?? isOpenByDefault;
  return (
    <>
      <ListRow
        aria-expanded={isOpen}
        title={item.question}
        trailing={<Icon source={isOpen ? ChevronUp : ChevronDown} size={18} tone="muted" />}
        onPress={() => setIsOpenByChoice(!isOpen)}
      />
      {isOpen && <FaqAnswer {...item} />}
    </>
  );
}

function FaqAnswer({ answer, links }: FaqItem): ReactElement {
  return (
    <Column gap="md" style={styles.answer}>
      {answer.map((block, index) =>
        typeof block === 'string' ? (
          <Text key={index} tone="muted">
            {block}
          </Text>
        ) : (
          <StepList key={index} steps={block} />
        ),
      )}
      <Row wrap>
        {links.map((link) => (
          <FaqLinkButton key={link.path} {...link} />
        ))}
      </Row>
    </Column>
  );
}

function StepList({ steps }: { steps: string[] }): ReactElement {
  return (
    <Column role="list" gap="sm">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" align="flex-start">
          <Text variant="labelLarge">{index + 1}.</Text>
          <Text style={styles.step}>{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  answer: { padding: spacing.lg, paddingTop: spacing.xs },
  step: { flex: 1 },
});
