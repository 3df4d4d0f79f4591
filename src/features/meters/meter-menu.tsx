import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import FileInput from 'lucide-react-native/icons/file-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../domain/meters/meter';
import { canHaveReminders } from '../../domain/reminders/meter-reminders';
import { MenuButton } from '../../ui/overlay/menu-button';
import { openMeterReminders } from '../reminders/reminder-routes';
import { openImport } from '../import/import-routes';
import { useMeterCommands } from './use-meter-commands';

export function MeterMenu({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const { setArchived, confirmDeletion } = useMeterCommands(meter);
  return (
    <MenuButton
      label={t('common.actionsFor', { name: meter.name })}
      title={meter.name}
      items={[
        meter.mode !== 'virtual' && {
          label: t('import.action'),
          icon: FileInput,
          onPress: () => openImport(meter.id),
        },
        canHaveReminders(meter) && {
          label: t('reminders.title'),
          icon: Bell,
          onPress: () => openMeterReminders(meter.id),
        },
        !meter.archived && {
          label: t('meters.archive.action'),
          description: t('meters.archive.description'),
          icon: Archive,
          onPress: () => void setArchived(true),
        },
        {
          label: t('meters.deletion.action'),
          icon: Trash,
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
      ]}
    />
  );
}
