import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ChooseFileStep } from './choose-file-step';
import { PreviewStep } from './preview-step';
import type { OpenedFile } from './use-import-draft';

export function ImportScreen(): ReactElement {
  const { meterId } = useLocalSearchParams<{ meterId?: string }>();
  const [file, setFile] = useState<OpenedFile | null>(null);
  return file ? (
    <PreviewStep file={file} preferredMeterId={meterId} onClose={() => setFile(null)} />
  ) : (
    <ChooseFileStep preferredMeterId={meterId} onOpen={setFile} />
  );
}
