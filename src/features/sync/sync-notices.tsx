import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlockingFailure, type SyncFailure } from '../../cloud/sync/sync-service';
import { countConflictingReadings } from '../../domain/sync/review-items';
import { formatCount } from '../../i18n/format-count';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { describeCloudProblem } from '../backup/describe-backup';
import { useHousehold } from '../shell/store-context';
import { openJoinScreen } from './join-button';
import { useSyncServices, type SyncServices } from './sync-context';
import { useDeletedMetersQuery } from './use-deleted-meters';
import { useSyncFailure } from './use-sync-status';

/** Shows only what needs the user: a blocking failure, and conflicts. */
export function SyncNotices(): ReactElement {
  const services = useSyncServices();
  return (
    <>
      {services && <BlockingFailureNotice {...services} />}
      <ReviewNotice />
    </>
  );
}

function BlockingFailureNotice({ syncService }: SyncServices): ReactElement | null {
  const { t } = useTranslation();
  const failure = useSyncFailure(syncService);
  if (!isBlockingFailure(failure)) return null;
  return <SyncFailureNotice title={t('sync.state.stopped')} failure={failure} />;
}

function describeSyncFailure(t: TFunction, failure: SyncFailure): string {
  if (isBlockingFailure(failure)) return t(`sync.problem.${failure}`);
  const cause =
    failure === 'deviceError' ? t('sync.problem.deviceError') : describeCloudProblem(t, failure);
  return `${cause} ${t('sync.retryHint')}`;
}

export function SyncFailureNotice({
  title,
  failure,
}: {
  title?: string;
  failure: SyncFailure;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      severity={isBlockingFailure(failure) ? 'error' : 'warning'}
      title={title}
      message={describeSyncFailure(t, failure)}
    >
      {failure === 'tokenRevoked' && (
        <Button variant="text" label={t('sync.enterNewCode')} onPress={openJoinScreen} />
      )}
    </Notice>
  );
}

export function ReviewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const conflictCount = countConflictingReadings(useHousehold());
  const deletedMeterCount = useDeletedMetersQuery().data?.length ?? 0;
  const sentences = [
    conflictCount > 0 && t('syncReview.conflictCount', formatCount(formatter, conflictCount)),
    deletedMeterCount > 0 && t('syncReview.deletedMeterCount', { count: deletedMeterCount }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Notice severity="warning" message={sentences.join(' ')}>
      <Button
        variant="text"
        label={t('syncReview.action')}
        onPress={() => router.navigate('/sync/review')}
      />
    </Notice>
  );
}
