import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ATTEMPT_COUNT } from '../../domain/lock/pin-attempts';
import { describeWriteFailure } from '../../i18n/describe-failure';
import { useDeviceSetting, useStore } from '../shell/store-context';
import { PinPad } from './pin-pad';
import { attemptPin, PIN_ATTEMPTS_SETTING } from './pin-storage';
import { useLockoutSeconds } from './use-lockout-seconds';

interface PinChallengeProps {
  title: string;
  submitLabel: string;
  onSuccess: () => void;
}

/** Asks for the current PIN. Unlocking, changing and removing share one attempt count. */
export function PinChallenge({ title, submitLabel, onSuccess }: PinChallengeProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const attempts = useDeviceSetting(PIN_ATTEMPTS_SETTING);
  const lockoutSeconds = useLockoutSeconds();
  const attempt = useMutation({
    mutationFn: async (pin: string) => {
      if ((await attemptPin(store, pin, Date.now())) === 'correct') onSuccess();
    },
    // The mutation cache would otherwise retain the PIN.
    gcTime: 0,
  });

  // A pending attempt is already counted, but may still be correct.
  const isLockedOut = lockoutSeconds > 0 && !attempt.isPending;
  const describeError = (): string | undefined => {
    if (attempt.isError) return describeWriteFailure(t, attempt.error);
    if (isLockedOut) return t('lock.tooManyAttempts');
    if (attempt.isPending || attempts.count === 0) return undefined;
    return t('lock.wrongPin', { count: MAX_ATTEMPT_COUNT - attempts.count });
  };
  return (
    <PinPad
      title={title}
      error={describeError()}
      placeholder={isLockedOut ? t('lock.retryIn', { seconds: lockoutSeconds }) : undefined}
      submitLabel={submitLabel}
      disabled={isLockedOut}
      onSubmit={attempt.mutate}
    />
  );
}
