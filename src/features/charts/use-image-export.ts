import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { toFileName } from '../../domain/file-name';
import { getRootCauseMessage } from '../../i18n/describe-failure';
import { usePrompt } from '../../ui/overlay/prompt';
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
  const showPrompt = usePrompt();
  const viewRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: async (title: string) => {
      if (!viewRef.current) return;
      const bytes = await device.captureView(viewRef.current);
      await device.shareFile({ name: toFileName(title, 'png'), mimeType: 'image/png', bytes });
    },
    onError: (error) =>
      showPrompt({
        title: t('charts.exportFailed'),
        message: t('charts.exportFailure', { cause: getRootCauseMessage(error) }),
        choices: [],
      }),
  });
  return { viewRef, isExporting: isPending, exportImage: mutate };
}
