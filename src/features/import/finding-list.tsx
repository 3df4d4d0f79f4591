import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Finding } from '../../domain/import/plan/finding';
import type { PlannedCounter } from '../../domain/import/plan/plan-import';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { SelectSheet } from '../../ui/form/select-sheet';
import { SwitchField } from '../../ui/form/switch-field';
import { Notice } from '../../ui/notice';
import { PagedList } from '../../ui/paged-list';
import type { ImportDraft } from './use-import-draft';

const INITIAL_FINDING_COUNT = 3;

export function FindingList({
  draft,
  counter,
}: {
  draft: ImportDraft;
  counter: PlannedCounter;
}): ReactElement {
  const { t } = useTranslation();
  const [seriesId] = counter.seriesIds;
  return (
    <>
      {counter.appearsToRunBackwards && !counter.meter.mayRunBackwards && (
        <SwitchField
          label={t('importProblems.runsBackwards')}
          hint={t('importProblems.runsBackwardsHint')}
          value={draft.choices.runsBackwards[seriesId] ?? true}
          onChange={(value) => draft.setChoice('runsBackwards', seriesId, value)}
        />
      )}
      <PagedList
        items={counter.findings}
        initialCount={INITIAL_FINDING_COUNT}
        renderItem={(finding) => (
          <FindingNotice draft={draft} finding={finding} unit={counter.meter.unit} />
        )}
      />
    </>
  );
}

function FindingNotice({
  draft,
  finding,
  unit,
}: {
  draft: ImportDraft;
  finding: Finding;
  unit: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDelta } = useFormatter();
  const [isChoosing, setIsChoosing] = useState(false);
  const { type, previous, next } = finding;
  const title = t(`importProblems.findings.${type}.title`, {
    date: formatDate((type === 'tooHigh' ? previous : next).takenAt),
  });
  const values = {
    previous: formatDelta(previous.valueMicros, unit),
    next: formatDelta(next.valueMicros, unit),
  };
  return (
    <Notice
      severity={type === 'exchange' || type === 'rollover' ? 'info' : 'warning'}
      title={title}
      message={t(`importProblems.findings.${type}.message`, values)}
    >
      <Button
        variant="text"
        icon={ChevronDown}
        label={t(`importProblems.resolutions.${finding.resolution}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <SelectSheet
          title={title}
          options={finding.choices.map((value) => ({
            value,
            label: t(`importProblems.resolutions.${value}`),
          }))}
          value={finding.resolution}
          onChange={(resolution) => draft.setChoice('resolutions', finding.key, resolution)}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </Notice>
  );
}
