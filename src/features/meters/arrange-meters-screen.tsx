import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { deleteGroup } from '../../db/meter-writes';
import {
  listArrangementRows,
  listMeterSections,
  moveArrangementRow,
  type ArrangementRow,
} from '../../domain/meters/arrangement';
import type { Group } from '../../domain/meters/group';
import { Button } from '../../ui/button';
import { MeterAvatar } from '../../ui/meter-avatar';
import type { MenuItem } from '../../ui/overlay/menu-button';
import { useConfirmation } from '../../ui/overlay/use-confirmation';
import { ReorderList } from '../../ui/reorder-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useHousehold } from '../shell/store-context';
import { useWrite } from '../shell/use-write';
import { GroupDialog } from './group-dialog';

export function ArrangeMetersScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const write = useWrite();
  const confirmAction = useConfirmation();
  const [editedGroup, setEditedGroup] = useState<Group | 'new' | null>(null);
  const rows = useMemo(() => listArrangementRows(listMeterSections(household)), [household]);

  const moveRow = (fromIndex: number, toIndex: number): void => {
    const { groups, meters } = moveArrangementRow(rows, fromIndex, toIndex);
    void write(async (writer) => {
      await writer.saveRecords('groups', groups);
      await writer.saveRecords('meters', meters);
    });
  };

  const confirmGroupDeletion = async (group: Group): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('meters.deletion.title', { name: group.name }),
      message: t('meters.group.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await write((writer) => deleteGroup(writer, household, group.id));
  };

  const listGroupCommands = (group: Group): MenuItem[] => [
    { label: t('meters.group.rename'), icon: Pencil, onPress: () => setEditedGroup(group) },
    {
      label: t('meters.group.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => void confirmGroupDeletion(group),
    },
  ];

  return (
    <Screen
      title={t('meters.arrange.title')}
      isScrollable={false}
      floatingButton={
        <Button
          variant="floating"
          icon={Plus}
          label={t('meters.group.new')}
          onPress={() => setEditedGroup('new')}
        />
      }
    >
      <ReorderList
        items={rows}
        getKey={(row) => `${row.type} ${row.record.id}`}
        getLabel={(row) => row.record.name}
        getMenuItems={(row) => (row.type === 'group' ? listGroupCommands(row.record) : [])}
        isHeading={(row) => row.type === 'group'}
        renderContent={renderRowContent}
        onMove={moveRow}
        header={
          <Text tone="muted" style={styles.hint}>
            {t('meters.arrange.hint')}
          </Text>
        }
      />
      {editedGroup && (
        <GroupDialog
          group={editedGroup === 'new' ? undefined : editedGroup}
          onDismiss={() => setEditedGroup(null)}
        />
      )}
    </Screen>
  );
}

function renderRowContent({ type, record }: ArrangementRow): ReactElement {
  if (type === 'group') return <Text variant="titleMedium">{record.name}</Text>;
  return (
    <>
      <MeterAvatar meter={record} size={32} />
      <Text variant="bodyLarge">{record.name}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.lg },
});
