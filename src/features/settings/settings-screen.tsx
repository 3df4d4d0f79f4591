import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResponsiveGrid } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { BackupSettings } from '../backup/backup-settings';
import { LockSettings } from '../lock/lock-settings';
import { ReminderSettings } from '../reminders/reminder-settings';
import { SupporterSettings } from '../supporter/supporter-settings';
import { DataSettings } from './data-settings';
import { RegionSettings } from './region-settings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab width="wide" title={t('settings.title')}>
      <ResponsiveGrid>
        <BackupSettings />
        <DataSettings />
        <ReminderSettings />
        <LockSettings />
        <RegionSettings />
        <SupporterSettings />
      </ResponsiveGrid>
    </Screen>
  );
}
