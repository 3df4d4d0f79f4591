import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Writer } from '../../db/writer';
import type { CollectionName, RecordOf } from '../../domain/records';
import { IconButton } from '../../ui/button';
import type { FormSubmission, LeaveForm } from '../../ui/form/use-form-submit';
import { navigateBack } from '../../ui/navigate-back';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useWrite } from './use-write';

interface UndoableDeleteButtonProps {
  label: string;
  /** The snackbar's message. */
  confirmation: string;
  submission: FormSubmission;
  deleteRows: (writer: Writer) => Promise<void>;
  restoreRows: (writer: Writer) => Promise<void>;
  /** Defaults to going back. */
  leaveForm?: LeaveForm;
}

/** Deletes what a form is editing, leaves the form, and offers Undo. */
export function UndoableDeleteButton({
  label,
  confirmation,
  submission,
  deleteRows,
  restoreRows,
  leaveForm = navigateBack,
}: UndoableDeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const deleteAndLeave = async (): Promise<void> => {
    if (!(await write(deleteRows))) return;
    showSnackbar(confirmation, { label: t('common.undo'), onPress: () => void write(restoreRows) });
    submission.closeForm(leaveForm);
  };
  return <IconButton label={label} icon={Trash} onPress={() => void deleteAndLeave()} />;
}

interface DeleteRecordButtonProps<Name extends CollectionName> extends Omit<
  UndoableDeleteButtonProps,
  'deleteRows' | 'restoreRows'
> {
  collection: Name;
  record: RecordOf<Name>;
}

export function DeleteRecordButton<Name extends CollectionName>({
  collection,
  record,
  ...props
}: DeleteRecordButtonProps<Name>): ReactElement {
  return (
    <UndoableDeleteButton
      {...props}
      deleteRows={(writer) => writer.deleteRecords(collection, [record.id])}
      restoreRows={(writer) => writer.saveRecords(collection, [record])}
    />
  );
}
