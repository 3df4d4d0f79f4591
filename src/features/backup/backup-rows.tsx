import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SAVED_CODE_ID } from '../../cloud/backup/backup-settings';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { useDeviceSetting } from '../shell/store-context';
import { useHouseholdKeys } from './backup-context';
import { useSaveBackupFile } from './use-save-backup-file';

const openRestoreScreen = (): void => router.navigate('/backup/restore');

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ArchiveRestore}
      title={t('restore.title')}
      description={t('restore.hint')}
      onPress={openRestoreScreen}
    />
  );
}

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      icon={ArchiveRestore}
      label={t('restore.title')}
      onPress={openRestoreScreen}
    />
  );
}

export function SaveBackupFileRow(): ReactElement {
  const { t } = useTranslation();
  const { saveBackupFile, dialog } = useSaveBackupFile();
  return (
    <>
      <ListRow
        icon={FileDown}
        title={t('backup.saveFile')}
        description={t('backup.saveFileHint')}
        onPress={() => void saveBackupFile()}
      />
      {dialog}
    </>
  );
}

/** Render this only in a build that has a backend. */
export function RecoveryCodeRow(): ReactElement {
  const { t } = useTranslation();
  const keys = useHouseholdKeys();
  const isSaved = useDeviceSetting(SAVED_CODE_ID) === keys?.id;
  return (
    <ListRow
      icon={KeyRound}
      title={t('recoveryCode.title')}
      description={keys && t(isSaved ? 'recoveryCode.saved' : 'recoveryCode.notSaved')}
      onPress={() => router.navigate('/backup/recovery-code')}
    />
  );
}
