import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Assignment, PlannedCounter } from '../../domain/import/plan/plan-import';
import { getValueFactor } from '../../domain/import/plan/targets';
import { isPurchaseKind, type ImportSeries } from '../../domain/import/series/import-series';
import { KIND_DEFAULTS } from '../../domain/meters/meter';
import { getReadingUnit } from '../../domain/tanks/tank-settings';
import { formatCount } from '../../i18n/format-count';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import { Card } from '../../ui/card';
import { SwitchRow } from '../../ui/form/switch-field';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { spacing } from '../../ui/theme';
import { getColumnTitle } from './describe-import';
import { FindingList } from './finding-list';
import { SeriesChart } from './series-chart';
import { SeriesKindField, TargetFields } from './target-fields';
import type { ImportDraft } from './use-import-draft';

export function SeriesCard({
  draft,
  series,
}: {
  draft: ImportDraft;
  series: ImportSeries;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const assignment = draft.assignments.find((candidate) => candidate.series === series);
  const counter = draft.plan.counters.find(({ seriesIds }) => seriesIds.includes(series.id));
  const { color } = counter?.meter ?? KIND_DEFAULTS[series.meterKind ?? 'other'];
  const facts = [
    series.entries[0].tableName,
    t(`import.kinds.${series.kind}`),
    t('import.valueCount', formatCount(formatter, series.entries.length)),
  ];
  return (
    <Card isList>
      <SwitchRow
        label={getColumnTitle(t, series.name, series.columnIndex)}
        hint={joinDetails(facts)}
        value={assignment !== undefined}
        onChange={(isSelected) => draft.setChoice('isSelected', series.id, isSelected)}
      />
      <Column gap="md" style={styles.section}>
        <SeriesChart series={series} color={color} />
        {counter?.seriesIds[0] === series.id && <FindingList draft={draft} counter={counter} />}
      </Column>
      {assignment && counter && (
        <TargetSection draft={draft} assignment={assignment} counter={counter} />
      )}
    </Card>
  );
}

interface TargetSectionProps {
  draft: ImportDraft;
  assignment: Assignment;
  counter: PlannedCounter;
}

function TargetSection({ draft, assignment, counter }: TargetSectionProps): ReactElement {
  const { t } = useTranslation();
  const { series, target } = assignment;
  const { meter, tariff } = counter;
  const storedUnit = series.kind === 'level' ? getReadingUnit(meter) : meter.unit;
  // A file that names neither kind nor unit leaves both for the user to fill in.
  const [isOpen, setIsOpen] = useState(
    target.meterId === null && !series.meterKind && !series.unit,
  );
  const facts = [
    t(target.meterId === null ? 'import.target.newMeter' : 'import.target.existingMeter'),
    tariff !== 'single' && t(`readings.tariff.${tariff}`),
    (getValueFactor(series, meter) ?? 1) === 1
      ? storedUnit
      : t('import.target.converted', { from: series.unit, to: storedUnit }),
  ];
  return (
    <>
      <ListRow
        aria-expanded={isOpen}
        leading={<MeterAvatar meter={meter} />}
        title={t('import.target.summary', { name: meter.name })}
        description={joinDetails(facts)}
        trailing={<Icon source={isOpen ? ChevronUp : ChevronDown} tone="muted" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Column gap="md" style={styles.section}>
          <TargetFields draft={draft} assignment={assignment} />
          {!isPurchaseKind(series.kind) && <SeriesKindField draft={draft} series={series} />}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
