import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { toFileName } from '../../domain/file-name';
import { getRootCauseMessage } from '../../i18n/describe-failure';
import { useFailurePrompt } from '../../ui/overlay/use-failure-prompt';
import { useDevice } from '../shell/services';

interface ImageExport {
  /** Attach this to the view to export, with `collapsable={false}`. */
  viewRef: RefObject<View | null>;
  isExporting: boolean;
  /** `title` becomes the file's name. */
  exportImage: (title: string) => void;
}

export function useImageExport(): ImageExport {
  const { t } = useTranslation();
  const device = useDevice();
  const showFailure = useFailurePrompt(t('charts.exportFailed'), (error) =>
    t('charts.exportFailure', { cause: getRootCauseMessage(error) }),
  );
  const viewRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: async (title: string) => {
      if (!viewRef.current) return;
      const bytes = await device.captureView(viewRef.current);
      await device.shareFile({ name: toFileName(title, 'png'), mimeType: 'image/png', bytes });
    },
    onError: showFailure,
  });
  return { viewRef, isExporting: isPending, exportImage: mutate };
}
