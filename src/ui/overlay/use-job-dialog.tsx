import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { JobCancelledError, type JobControl } from '../../domain/job-control';
import { Button } from '../button';
import { Dialog } from './dialog';

export interface JobDialog {
  /** Resolves with null if the user cancels or another job is running. Other errors are thrown. */
  runJob: <Result>(
    title: string,
    job: (control: JobControl) => Promise<Result>,
  ) => Promise<Result | null>;
  /** Render this anywhere in the screen. */
  dialog: ReactElement | null;
}

interface ProgressHandle {
  setFraction: (fraction: number) => void;
}

/** Holds the fraction itself, so that a progress step does not render the job's screen again. */
function JobProgressBar({ ref, label }: { ref: Ref<ProgressHandle>; label: string }): ReactElement {
  const [fraction, setFraction] = useState(0);
  useImperativeHandle(ref, () => ({ setFraction }), []);
  return (
    <View>
      <ProgressBar
        aria-label={label}
        progress={fraction}
        // Paper sets accessibilityValue, which a browser does not receive.
        aria-valuenow={Math.round(fraction * 100)}
      />
    </View>
  );
}

/** Shows the progress of long work, with a Cancel button. */
export function useJobDialog(): JobDialog {
  const { t } = useTranslation();
  const controller = useRef<AbortController | null>(null);
  const [jobTitle, setJobTitle] = useState<string | null>(null);
  const progressBar = useRef<ProgressHandle>(null);

  const runJob: JobDialog['runJob'] = async (title, job) => {
    if (controller.current) return null;
    controller.current = new AbortController();
    const onProgress = (fraction: number): void => progressBar.current?.setFraction(fraction);
    setJobTitle(title);
    onProgress(0);
    try {
      return await job({ signal: controller.current.signal, onProgress });
    } catch (error) {
      if (error instanceof JobCancelledError) return null;
      throw error;
    } finally {
      controller.current = null;
      setJobTitle(null);
    }
  };

  const cancelButton = (
    <Button label={t('common.cancel')} variant="text" onPress={() => controller.current?.abort()} />
  );
  const dialog =
    jobTitle === null ? null : (
      // A stray tap beside the dialog must not cancel the job.
      <Dialog title={jobTitle} buttons={cancelButton} onDismiss={() => undefined}>
        <JobProgressBar ref={progressBar} label={jobTitle} />
      </Dialog>
    );
  return { runJob, dialog };
}
