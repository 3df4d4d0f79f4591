import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { spacing, useAppTheme } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-has-large-text';
import {
  BackupIllustration,
  BillIllustration,
  ChartIllustration,
  MetersIllustration,
  ReadingIllustration,
} from './tutorial-illustrations';

const STEPS = [
  { name: 'meters', Illustration: MetersIllustration },
  { name: 'readings', Illustration: ReadingIllustration },
  { name: 'charts', Illustration: ChartIllustration },
  { name: 'bills', Illustration: BillIllustration },
  { name: 'backups', Illustration: BackupIllustration },
] as const;

export function TutorialScreen(): ReactElement {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Illustration } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  const footer = (
    <>
      <StepDots stepIndex={stepIndex} />
      <Row align="stretch">
        {stepIndex > 0 && (
          <Button
            variant="secondary"
            label={t('tutorial.previous')}
            onPress={() => setStepIndex(stepIndex - 1)}
            style={styles.button}
          />
        )}
        <Button
          label={t(isLastStep ? 'tutorial.finish' : 'tutorial.next')}
          onPress={isLastStep ? navigateBack : () => setStepIndex(stepIndex + 1)}
          style={styles.button}
        />
      </Row>
    </>
  );
  return (
    <Screen
      title={t('tutorial.title')}
      subtitle={t('tutorial.position', { position: stepIndex + 1, total: STEPS.length })}
      actions={!isLastStep && <SkipButton />}
      footer={footer}
    >
      <View aria-live="polite" style={styles.step}>
        <EmptyState
          illustration={
            <Card aria-hidden style={styles.illustration}>
              <Illustration />
            </Card>
          }
          title={t(`tutorial.steps.${name}.title`)}
          message={t(`tutorial.steps.${name}.message`)}
        />
      </View>
    </Screen>
  );
}

/** With large text, a visible label would leave no room for the title. */
function SkipButton(): ReactElement {
  const { t } = useTranslation();
  const props = { label: t('tutorial.skip'), onPress: navigateBack };
  return useHasLargeText() ? (
    <IconButton icon={X} {...props} />
  ) : (
    <Button variant="text" {...props} />
  );
}

function StepDots({ stepIndex }: { stepIndex: number }): ReactElement {
  const { colors } = useAppTheme();
  const currentStyle = { width: spacing.xl, backgroundColor: colors.primary };
  const otherStyle = { width: spacing.sm, backgroundColor: colors.outline };
  return (
    <Row aria-hidden justify="center" style={styles.dots}>
      {STEPS.map(({ name }, index) => (
        <View key={name} style={[styles.dot, index === stepIndex ? currentStyle : otherStyle]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
  illustration: {
    alignSelf: 'stretch',
    minHeight: 160,
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  button: { flex: 1 },
  dots: { paddingBottom: spacing.sm },
  dot: { height: spacing.sm, borderRadius: spacing.xs },
});
