import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '../../domain/meters/group';
import { getNextSortIndex } from '../../domain/records';
import { NameDialog } from '../../ui/form/name-dialog';
import { useDevice } from '../shell/services';
import { useHousehold } from '../shell/store-context';
import { useWrite } from '../shell/use-write';

interface GroupDialogProps {
  /** The group to rename. Without one, the dialog creates a group. */
  group?: Group;
  onSaved?: (group: Group) => void;
  onDismiss: () => void;
}

export function GroupDialog({ group, onSaved, onDismiss }: GroupDialogProps): ReactElement {
  const { t } = useTranslation();
  const { groups } = useHousehold();
  const write = useWrite();
  // Fixed for the dialog's lifetime, so that a double tap creates one group.
  const [newId] = useState(useDevice().createId);

  const saveGroup = async (name: string): Promise<void> => {
    const savedGroup = { id: newId, sortIndex: getNextSortIndex(groups), ...group, name };
    if (!(await write((writer) => writer.saveRecords('groups', [savedGroup])))) return;
    onSaved?.(savedGroup);
    onDismiss();
  };
  return (
    <NameDialog
      title={group ? t('meters.group.rename') : t('meters.group.new')}
      initialName={group?.name ?? ''}
      onSubmit={(name) => void saveGroup(name)}
      onDismiss={onDismiss}
    />
  );
}
