import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoundHousehold, HouseholdJoiner } from '../../cloud/sync/household-joiner';
import { Section } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { JoinOptions } from '../sync/join-options';
import { useSyncServices } from '../sync/sync-context';
import { useJoinHousehold } from '../sync/use-join-household';
import { BackupList } from './backup-list';
import { CloudNotSetUp } from './cloud-not-set-up';
import { describeBackupFailure } from './describe-backup';
import { RecoveryCodeForm } from './recovery-code-form';
import { useRestore } from './use-restore';

export function EnterCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const joiner = useSyncServices()?.joiner;
  if (joiner) return <JoinSteps joiner={joiner} />;
  return (
    <Screen title={t('restore.enterCode')}>
      <CloudNotSetUp />
    </Screen>
  );
}

/** Offers backups only if there is no sync log, because restoring one would undo later edits. */
function JoinSteps({ joiner }: { joiner: HouseholdJoiner }): ReactElement {
  const { t } = useTranslation();
  const { lookup, startJoin, dialog } = useJoinHousehold(joiner);
  const household = lookup.data;
  const log = household?.log;
  return (
    <>
      {log ? (
        <JoinOptions
          remote={log.collections}
          onJoin={(strategy) => startJoin(household, log, strategy)}
          onBack={lookup.reset}
        />
      ) : (
        <Screen title={t('restore.enterCode')}>
          <Text tone="muted">{t('sync.join.codeHint')}</Text>
          <RecoveryCodeForm
            isBusy={lookup.isPending}
            onEdit={lookup.reset}
            onSubmit={lookup.mutate}
          />
          {lookup.isError && (
            <Notice severity="error" message={describeBackupFailure(t, lookup.error)} />
          )}
          {household && <HouseholdBackups joiner={joiner} household={household} />}
        </Screen>
      )}
      {dialog}
    </>
  );
}

interface HouseholdBackupsProps {
  joiner: HouseholdJoiner;
  household: FoundHousehold;
}

function HouseholdBackups({ joiner, household }: HouseholdBackupsProps): ReactElement {
  const { t } = useTranslation();
  const { startRestore, dialog } = useRestore();
  if (household.backupEntries.length === 0)
    return <Notice severity="warning" message={t('recoveryCode.noData')} />;
  return (
    <Section title={t('recoveryCode.chooseBackup')}>
      <BackupList
        entries={household.backupEntries}
        onSelect={(entry) =>
          startRestore({
            readBytes: () => household.cloudBackups.readBackup(entry),
            joinHousehold: (backup, control) => joiner.joinFromBackup(household, backup, control),
          })
        }
      />
      {dialog}
    </Section>
  );
}
