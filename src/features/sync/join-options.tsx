import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JoinStrategy } from '../../cloud/sync/household-joiner';
import { countAllReadings } from '../../domain/backup/household-data';
import { sortRecords, type Collections } from '../../domain/records';
import { matchMeters, type MeterMatch } from '../../domain/sync/match-meters';
import { useFormatter } from '../../i18n/formatter-context';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { SegmentedControl } from '../../ui/form/segmented-control';
import { SwitchRow } from '../../ui/form/switch-field';
import { Headline } from '../../ui/headline';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { describeContents } from '../backup/describe-backup';
import { useHousehold } from '../shell/store-context';

const STRATEGY_TYPES = ['merge', 'replace'] as const;

interface JoinOptionsProps {
  /** The records of the household to join. */
  remote: Collections;
  onJoin: (strategy: JoinStrategy) => void;
  onBack: () => void;
}

/** A screen that asks what becomes of this device's data when it joins a household. */
export function JoinOptions({ remote, onJoin, onBack }: JoinOptionsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const household = useHousehold();
  const [type, setType] = useState<JoinStrategy['type']>('merge');
  const [choicesByMeterId, setChoicesByMeterId] = useState(new Map<string, boolean>());

  const matches = matchMeters(household, remote);
  const isSelected = (match: MeterMatch): boolean =>
    choicesByMeterId.get(match.local.id) ?? match.isLikely;
  const names = sortRecords(remote.meters)
    .map(({ name }) => name)
    .join(', ');
  const contents = describeContents(t, formatter, {
    meterCount: household.meters.length,
    readingCount: countAllReadings(household),
  });
  const footer = (
    <Button
      variant={type === 'merge' ? 'primary' : 'destructive'}
      label={t(`sync.join.${type}.confirm`)}
      onPress={() =>
        onJoin(type === 'merge' ? { type, matches: matches.filter(isSelected) } : { type })
      }
    />
  );
  return (
    <Screen title={t('sync.join.action')} onBack={onBack} footer={footer}>
      <Headline
        title={t('sync.join.headline')}
        details={[
          t('sync.join.localData', { contents }),
          names ? t('sync.join.remoteMeters', { names }) : t('sync.join.noRemoteMeters'),
        ]}
      />
      <SegmentedControl
        label={t('sync.join.headline')}
        options={STRATEGY_TYPES.map((value) => ({ value, label: t(`sync.join.${value}.label`) }))}
        value={type}
        onChange={setType}
      />
      <Text variant="bodyLarge">{`${t(`sync.join.${type}.hint`)} ${t('sync.join.safetyCopy')}`}</Text>
      {type === 'merge' && matches.length > 0 && (
        <Section title={t('sync.join.matches')}>
          <Card isList>
            {matches.map((match) => (
              <SwitchRow
                key={match.local.id}
                label={match.local.name}
                hint={t(isSelected(match) ? 'sync.join.combined' : 'sync.join.separate', {
                  name: match.remote.name,
                })}
                value={isSelected(match)}
                onChange={(value) =>
                  setChoicesByMeterId(new Map(choicesByMeterId).set(match.local.id, value))
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
