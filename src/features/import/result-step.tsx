import { groups, sum } from 'd3-array';
import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPlan } from '../../domain/import/plan/plan-import';
import { formatCount } from '../../i18n/format-count';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SkippedRowList } from './skipped-row-list';

interface ResultStepProps {
  plan: ImportPlan;
  /** The progress or the failure of an undo. */
  status: ReactNode;
  onUndo: () => void;
  onImportAnother: () => void;
}

export function ResultStep({
  plan,
  status,
  onUndo,
  onImportAnother,
}: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const changedCounters = plan.counters.filter(
    ({ entries, exchanges }) => entries.length + exchanges.length > 0,
  );
  const footer = (
    <>
      {status}
      <Button label={t('common.done')} onPress={navigateBack} />
    </>
  );
  return (
    <Screen title={t('import.title')} footer={footer}>
      <Notice
        severity="success"
        title={t('import.result.title', {
          imported: formatter.formatNumber(plan.importedCount),
          skipped: formatter.formatNumber(plan.skippedRows.length),
        })}
        message={t(
          plan.skippedRows.length > 0 ? 'import.result.someSkipped' : 'import.result.noneSkipped',
        )}
      />
      <Card isList>
        {groups(changedCounters, ({ meter }) => meter).map(([meter, counters]) => {
          const exchangeCount = plan.exchanges.filter(({ meterId }) => meterId === meter.id).length;
          const facts = [
            t(
              'import.valueCount',
              formatCount(
                formatter,
                sum(counters, ({ entries }) => entries.length),
              ),
            ),
            exchangeCount > 0 && t('import.result.exchangeCount', { count: exchangeCount }),
          ];
          return (
            <ListRow
              key={meter.id}
              leading={<MeterAvatar meter={meter} />}
              title={meter.name}
              description={joinDetails(facts)}
              onPress={() => router.dismissTo(`/meters/${meter.id}`)}
            />
          );
        })}
      </Card>
      {plan.skippedRows.length > 0 && (
        <Section title={t('import.result.skipped')}>
          <SkippedRowList plan={plan} />
        </Section>
      )}
      <Card isList>
        <ListRow icon={Undo2} title={t('import.result.undo')} trailing={null} onPress={onUndo} />
        <ListRow
          icon={FolderOpen}
          title={t('import.result.importAnother')}
          trailing={null}
          onPress={onImportAnother}
        />
      </Card>
    </Screen>
  );
}
