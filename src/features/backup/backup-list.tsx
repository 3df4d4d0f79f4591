import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BackupEntry } from '../../cloud/backup/local-backups';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { describeBackupFailure, describeContents } from './describe-backup';

interface BackupListProps {
  entries: readonly BackupEntry[];
  onSelect: (entry: BackupEntry) => void;
  renderMenu?: (entry: BackupEntry) => ReactNode;
}

export function BackupList({ entries, onSelect, renderMenu }: BackupListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card isList>
      {entries.map((entry) => (
        <Row key={entry.name} gap="none">
          <ListRow
            title={formatter.formatDateTime(entry.createdAt)}
            description={`${describeContents(t, formatter, entry)}\n${t(`restore.kind.${entry.kind}`)}`}
            trailing={renderMenu ? null : undefined}
            onPress={() => onSelect(entry)}
            style={styles.row}
          />
          {renderMenu?.(entry)}
        </Row>
      ))}
    </Card>
  );
}

interface BackupQueryListProps extends Omit<BackupListProps, 'entries'> {
  query: UseQueryResult<BackupEntry[]>;
  emptyMessage: string;
}

/** A `BackupList` with its loading, error and empty states. */
export function BackupQueryList({
  query,
  emptyMessage,
  ...list
}: BackupQueryListProps): ReactElement {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Notice severity="warning" message={describeBackupFailure(t, query.error)}>
        <Button variant="text" label={t('common.tryAgain')} onPress={() => void query.refetch()} />
      </Notice>
    );
  }
  if (query.isSuccess && query.data.length > 0)
    return <BackupList {...list} entries={query.data} />;
  return (
    <Card>
      <Text tone="muted">{query.isPending ? t('restore.loading') : emptyMessage}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
