import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteReadingsKeepingRollovers } from '../../db/reading-writes';
import type { Reading } from '../../domain/readings/reading';
import type { FormSubmission } from '../../ui/form/use-form-submit';
import { UndoableDeleteButton } from '../shell/undoable-delete-button';

export function DeleteReadingButton({
  readings,
  submission,
}: {
  readings: Reading[];
  submission: FormSubmission;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <UndoableDeleteButton
      label={t('readings.delete')}
      confirmation={t('readings.deleted')}
      submission={submission}
      deleteRows={(writer) => deleteReadingsKeepingRollovers(writer, readings)}
      restoreRows={(writer) => writer.saveReadings(readings)}
    />
  );
}
