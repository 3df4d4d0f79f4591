import { useIsFocused } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { getSerial } from '../../domain/household';
import type { Meter } from '../../domain/meters/meter';
import { getStepKey } from '../../domain/readings/reading-round';
import { appendTariffName } from '../../i18n/describe-reading';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import { Button, IconButton } from '../../ui/button';
import { FormField } from '../../ui/form/form-field';
import { createNumberInput } from '../../ui/form/number-input';
import { SaveFailureNotice } from '../../ui/form/save-failure-notice';
import { Row } from '../../ui/layout';
import { MeterAvatar } from '../../ui/meter-avatar';
import { Screen } from '../../ui/screen';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useLock } from '../lock/lock-context';
import { CounterValueField } from '../readings/counter-value-field';
import { ScannedPicture } from '../scan/scanned-picture';
import { Scanner, type ScanResult } from '../scan/scanner';
import { useTemporaryPhotos } from '../scan/use-temporary-photos';
import { useHousehold } from '../shell/store-context';
import { RoundProgress } from './round-progress';
import { useStepForm, type StepFormOptions } from './use-step-form';

interface RoundFormProps extends StepFormOptions {
  meters: readonly Meter[];
}

export function RoundForm({ meters, ...options }: RoundFormProps): ReactElement {
  const { step, onComplete } = options;
  const { meter, tariff } = step;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatter = useFormatter();
  const household = useHousehold();
  const { isLocked } = useLock();
  const isFocused = useIsFocused();
  const { form, submission } = useStepForm(options);
  const scan = useWatch({ control: form.control, name: 'scan' });
  const temporaryPhotos = useTemporaryPhotos();
  const [isScanning, setIsScanning] = useState(false);
  const inputRef = useRef<TextInput>(null);

  // Reopens the keypad after anything that closed it: a dialog, the scanner, a screen or the lock.
  const stepKey = getStepKey(step);
  const { isSubmitting } = form.formState;
  const acceptsInput = isFocused && !isLocked && !isScanning && !isSubmitting;
  useEffect(() => {
    if (acceptsInput) inputRef.current?.focus();
  }, [acceptsInput, stepKey]);

  const stepName = appendTariffName(t, meter.name, tariff);
  useAnnouncement(stepName);

  // In a browser the pressed button takes the focus. Safari returns it only during the gesture.
  const withInputFocus = (action: () => void) => (): void => {
    inputRef.current?.focus();
    action();
  };
  const applyScan = (result: ScanResult): void => {
    form.setValue('input', createNumberInput(result.value, formatter), {
      shouldDirty: true,
      shouldValidate: true,
    });
    form.setValue('scan', result);
    temporaryPhotos.trackPhoto(result.picture);
    setIsScanning(false);
  };

  const footer = (
    <>
      <SaveFailureNotice failure={submission.failure} />
      <Row wrap>
        {meter.mode === 'counter' && (
          <IconButton
            label={t('round.scan')}
            icon={ScanLine}
            onPress={() => setIsScanning(true)}
            style={[styles.scanButton, { backgroundColor: colors.surfaceVariant }]}
          />
        )}
        <Button variant="secondary" label={t('round.skip')} onPress={withInputFocus(onComplete)} />
        <Button
          label={t('round.next')}
          onPress={withInputFocus(submission.submitForm)}
          style={styles.nextButton}
        />
      </Row>
    </>
  );
  const meterIndex = meters.indexOf(meter);
  const position = t('round.position', { position: meterIndex + 1, total: meters.length });
  return (
    <Screen
      title={meter.name}
      subtitle={joinDetails([position, getSerial(household, meter)])}
      actions={
        <Row style={styles.avatar}>
          <MeterAvatar meter={meter} />
        </Row>
      }
      footer={footer}
    >
      <RoundProgress meters={meters} currentIndex={meterIndex} />
      {scan && <ScannedPicture picture={scan.picture} />}
      <FormField
        control={form.control}
        name="input"
        render={(field) => (
          <CounterValueField
            {...field}
            ref={inputRef}
            meter={meter}
            tariff={tariff}
            takenAt={Date.now()}
            autoFocus
            // react-native-web does not implement its successor, `submitBehavior`.
            blurOnSubmit={false}
            onSubmitEditing={submission.submitForm}
          />
        )}
      />
      {isScanning && (
        <Scanner
          meter={meter}
          tariff={tariff}
          onScan={applyScan}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { paddingHorizontal: spacing.md },
  scanButton: { width: 56, borderRadius: radius.control },
  nextButton: { flexGrow: 1 },
});
