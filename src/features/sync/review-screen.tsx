import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveConflict } from '../../db/sync/conflict-writes';
import {
  countConflictingReadings,
  listConflictItems,
  listOpenConflicts,
} from '../../domain/sync/review-items';
import { formatCount } from '../../i18n/format-count';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ResponsiveGrid } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { usePrompt } from '../../ui/overlay/prompt';
import { Screen } from '../../ui/screen';
import { useHousehold } from '../shell/store-context';
import { useWrite } from '../shell/use-write';
import { ConflictCard, DeletedMeterCard } from './review-cards';
import { useDeletedMetersQuery } from './use-deleted-meters';

/** Further conflicts appear as these are resolved. */
const MAX_VISIBLE_CONFLICTS = 20;

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const items = listConflictItems(useHousehold(), MAX_VISIBLE_CONFLICTS);
  const { data: deletedMeters = [], isSuccess } = useDeletedMetersQuery();
  return (
    <Screen width="wide" title={t('syncReview.title')}>
      {deletedMeters.length > 0 && (
        <Section title={t('syncReview.deletedMeters')}>
          <ResponsiveGrid>
            {deletedMeters.map((deletedMeter) => (
              <DeletedMeterCard key={deletedMeter.meter.id} {...deletedMeter} />
            ))}
          </ResponsiveGrid>
        </Section>
      )}
      {items.length > 0 && (
        <Section
          title={t('syncReview.conflicts')}
          action={items.length > 1 && <ResolveAllButton />}
        >
          <ResponsiveGrid>
            {items.map((item) => (
              <ConflictCard key={`${item.conflict.id}/${item.losingReading.takenAt}`} {...item} />
            ))}
          </ResponsiveGrid>
        </Section>
      )}
      {isSuccess && deletedMeters.length === 0 && items.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('syncReview.done')}
          message={t('syncReview.doneHint')}
        >
          <Button label={t('common.close')} onPress={navigateBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

function ResolveAllButton(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const household = useHousehold();
  const showPrompt = usePrompt();
  const write = useWrite();

  const askAndResolve = async (): Promise<void> => {
    const count = countConflictingReadings(household);
    const choice = await showPrompt({
      title: t('syncReview.resolveAll'),
      message: t('syncReview.conflictCount', formatCount(formatter, count)),
      choices: [
        { value: 'keepCurrent', label: t('syncReview.keepAll') },
        { value: 'useOther', label: t('syncReview.useAll'), variant: 'secondary' },
      ],
    });
    if (!choice) return;
    await write(async (writer) => {
      for (const conflict of listOpenConflicts(household))
        await resolveConflict(writer, conflict, choice);
    });
  };
  return (
    <Button
      variant="text"
      label={t('syncReview.resolveAll')}
      onPress={() => void askAndResolve()}
    />
  );
}
