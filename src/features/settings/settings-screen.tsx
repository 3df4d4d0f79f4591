import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/screen';
import { TwoColumns } from '../../ui/two-columns';
import { BackupSettings } from '../backup/backup-settings';
import { BrowserAppSettings } from '../browser-app/browser-app-settings';
import { UpdateNotice } from '../browser-app/update-notice';
import { HelpSettings, VersionLabel } from '../help/help-settings';
import { LockSettings } from '../lock/lock-settings';
import { ReminderSettings } from '../reminders/reminder-settings';
import { StylingSettings } from '../styling/styling-settings';
import { SupporterSettings } from '../supporter/supporter-settings';
import { SyncSettings } from '../sync/sync-settings';
import { DataSettings } from './data-settings';
import { RegionSettings } from './region-settings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab width="wide" title={t('settings.title')}>
      <UpdateNotice />
      <TwoColumns
        first={
          <>
            <ReminderSettings />
            <BackupSettings />
            <SyncSettings />
            <DataSettings />
            <LockSettings />
            <BrowserAppSettings />
          </>
        }
        second={
          <>
            <StylingSettings />
            <RegionSettings />
            <HelpSettings />
            <SupporterSettings />
          </>
        }
      />
      <VersionLabel />
    </Screen>
  );
}
