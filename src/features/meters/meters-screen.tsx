import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { listMeterSections, type MeterSection } from '../../domain/meters/arrangement';
import { KIND_DEFAULTS, type Meter } from '../../domain/meters/meter';
import { sortRecords } from '../../domain/records';
import { Button, IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { CounterDisplay } from '../../ui/counter-display';
import { EmptyState } from '../../ui/empty-state';
import { MoreSection } from '../../ui/form/more-section';
import { Column, ResponsiveGrid } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { Screen } from '../../ui/screen';
import { useIsWide } from '../../ui/use-is-wide';
import { RestoreButton } from '../backup/backup-rows';
import { RecoveryCodeNotice } from '../backup/recovery-code-notice';
import { HouseholdBalanceCard } from '../billing/household-balance-card';
import { UpdateNotice } from '../browser-app/update-notice';
import { TutorialOffer } from '../help/tutorial-offer';
import { openImport } from '../import/import-routes';
import { DeadlineNotices, useHasApproachingDeadline } from '../offers/deadline-notices';
import { DueRoundButton, GroupRoundButton } from '../round/round-buttons';
import { useHousehold } from '../shell/store-context';
import { HouseholdSolarLinks } from '../solar/solar-links';
import { JoinButton } from '../sync/join-button';
import { SyncNotices } from '../sync/sync-notices';
import { MeterCard } from './meter-card';
import { openMeter, openNewMeterForm } from './meter-routes';

const ESTIMATED_CARD_HEIGHT = 200;

function useVisibleCardCount(): number {
  const rowCount = Math.round(useWindowDimensions().height / ESTIMATED_CARD_HEIGHT);
  return rowCount * (useIsWide() ? 2 : 1);
}

export function MetersScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const visibleCardCount = useVisibleCardCount();
  // A deadline displaces the recovery code's prompt, so that the meters stay in view.
  const hasDeadline = useHasApproachingDeadline();
  if (household.meters.length === 0) {
    return (
      <Screen isTab width="wide" title={t('meters.title')}>
        <SyncNotices />
        <TutorialOffer />
        <NoMeters />
      </Screen>
    );
  }

  const sections = listMeterSections(household).filter(({ meters }) => meters.length > 0);
  const firstMeters = sections.flatMap(({ meters }) => meters).slice(0, visibleCardCount);
  const archivedMeters = sortRecords(household.meters.filter((meter) => meter.archived));
  return (
    <Screen
      isTab
      width="wide"
      title={t('meters.title')}
      actions={
        <IconButton
          label={t('meters.arrange.title')}
          icon={ArrowUpDown}
          onPress={() => router.navigate('/meters/arrange')}
        />
      }
      floatingButton={
        <Button
          variant="floating"
          icon={Plus}
          label={t('meterEditor.newTitle')}
          onPress={openNewMeterForm}
        />
      }
    >
      <SyncNotices />
      {hasDeadline ? <DeadlineNotices /> : <RecoveryCodeNotice />}
      <HouseholdBalanceCard onPress={() => router.navigate('/bills')} />
      <DueRoundButton />
      {sections.map((section) => (
        <GroupSection key={section.group?.id ?? ''} {...section} firstMeters={firstMeters} />
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon={Archive}
          title={t('meters.archive.empty.title')}
          message={t('meters.archive.empty.message')}
        />
      )}
      <HouseholdSolarLinks />
      {archivedMeters.length > 0 && <ArchivedMeters meters={archivedMeters} />}
      {hasDeadline && <RecoveryCodeNotice />}
      <UpdateNotice />
    </Screen>
  );
}

function NoMeters(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={
        <CounterDisplay
          size="large"
          meter={{ ...KIND_DEFAULTS.electricity, wholeDigits: 5 }}
          valueMicros={0}
        />
      }
      title={t('meters.empty.title')}
      message={t('meters.empty.message')}
    >
      <Button icon={Plus} label={t('meters.empty.addFirst')} onPress={openNewMeterForm} />
      <Button
        variant="secondary"
        icon={FileInput}
        label={t('import.action')}
        onPress={() => openImport()}
      />
      <JoinButton />
      <RestoreButton />
    </EmptyState>
  );
}

function GroupSection({
  group,
  meters,
  firstMeters,
}: MeterSection & { firstMeters: Meter[] }): ReactElement {
  const cards = (
    <ResponsiveGrid>
      {meters.map((meter) => (
        <MeterCard key={meter.id} meter={meter} isInFirstFrame={firstMeters.includes(meter)} />
      ))}
    </ResponsiveGrid>
  );
  const roundButton = <GroupRoundButton group={group} />;
  return group ? (
    <Section title={group.name} action={roundButton}>
      {cards}
    </Section>
  ) : (
    <Column gap="sm">
      {roundButton}
      {cards}
    </Column>
  );
}

function ArchivedMeters({ meters }: { meters: Meter[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <MoreSection title={t('meters.archive.section', { meterCount: meters.length })}>
      <Card isList>
        {meters.map((meter) => (
          <ListRow
            key={meter.id}
            title={meter.name}
            leading={<MeterAvatar meter={meter} />}
            onPress={() => openMeter(meter.id)}
          />
        ))}
      </Card>
    </MoreSection>
  );
}
