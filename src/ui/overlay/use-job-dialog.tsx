import { useRef, useState, type ReactElement } from 'react';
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

/** Shows the progress of long work, with a Cancel button. */
export function useJobDialog(): JobDialog {
  const { t } = useTranslation();
  const controller = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<{ title: string; fraction: number } | null>(null);

  const runJob: JobDialog['runJob'] = async (title, job) => {
    if (controller.current) return null;
    controller.current = new AbortController();
    const onProgress = (fraction: number): void => setProgress({ title, fraction });
    onProgress(0);
    try {
      return await job({ signal: controller.current.signal, onProgress });
    } catch (error) {
      if (error instanceof JobCancelledError) return null;
      throw error;
    } finally {
      controller.current = null;
      setProgress(null);
    }
  };

  const cancelButton = (
    <Button label={t('common.cancel')} variant="text" onPress={() => controller.current?.abort()} />
  );
  const dialog = progress && (
    // A stray tap beside the dialog must not cancel the job.
    <Dialog title={progress.title} buttons={cancelButton} onDismiss={() => undefined}>
      <View>
        <ProgressBar aria-label={progress.title} progress={progress.fraction} />
      </View>
    </Dialog>
  );
  return { runJob, dialog };
}
