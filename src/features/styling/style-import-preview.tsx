import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { saveMeterStyles } from '../../db/style-writes';
import {
  planStyleImport,
  type MeterStyle,
  type SkippedStyleRow,
  type StyleChange,
} from '../../domain/styling/plan-style-import';
import type { StyleRow } from '../../domain/styling/read-style-file';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useHousehold, useStore } from '../shell/store-context';
import { useWrite } from '../shell/use-write';
import { describeStyle } from './describe-style';
import { createStyleVocabulary } from './style-vocabulary';

const INITIAL_ROW_COUNT = 20;

export interface StyleFile {
  name: string;
  rows: StyleRow[];
}

interface StyleImportPreviewProps {
  file: StyleFile;
  onClose: () => void;
}

export function StyleImportPreview({ file, onClose }: StyleImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const store = useStore();
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const { changes, skippedRows } = useMemo(
    () => planStyleImport(file.rows, household, createStyleVocabulary()),
    [file, household],
  );

  const saveStyles = (stylesByMeterId: Map<string, MeterStyle>): Promise<boolean> =>
    write((writer) => saveMeterStyles(writer, store.getHousehold(), stylesByMeterId));
  const applyChanges = async (): Promise<void> => {
    const previousStyles = new Map(changes.map(({ meter }) => [meter.id, meter]));
    const newStyles = new Map(changes.map(({ meter, style }) => [meter.id, style]));
    if (!(await saveStyles(newStyles))) return;
    onClose();
    showSnackbar(t('styling.plan.applied', { count: changes.length }), {
      label: t('common.undo'),
      onPress: () => void saveStyles(previousStyles),
    });
  };

  const footer =
    changes.length > 0 ? (
      <Button label={t('styling.plan.apply')} onPress={() => void applyChanges()} />
    ) : (
      <Button label={t('common.close')} onPress={onClose} />
    );
  return (
    <Screen title={t('styling.file.import')} subtitle={file.name} onBack={onClose} footer={footer}>
      <Text role="heading" aria-level={2} variant="headlineSmall">
        {t('styling.plan.summary', { count: changes.length })}
      </Text>
      {changes.length > 0 && (
        <Card isList>
          <PagedList
            items={changes}
            initialCount={INITIAL_ROW_COUNT}
            renderItem={(change) => <ChangeRow {...change} />}
          />
        </Card>
      )}
      {skippedRows.length > 0 && (
        <Section title={t('styling.plan.skipped', { count: skippedRows.length })}>
          <Card isList>
            <PagedList
              items={skippedRows}
              initialCount={INITIAL_ROW_COUNT}
              renderItem={(skippedRow) => <SkippedRow {...skippedRow} />}
            />
          </Card>
        </Section>
      )}
    </Screen>
  );
}

function ChangeRow({ meter, style }: StyleChange): ReactElement {
  const { t } = useTranslation();
  const before = describeStyle(t, meter);
  const after = describeStyle(t, style);
  const avatars = (
    <Row gap="xs">
      <MeterAvatar meter={meter} />
      <Icon source={ArrowRight} size={16} tone="muted" />
      <MeterAvatar meter={style} />
    </Row>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={t('styling.plan.change', { name: meter.name, before, after })}
    >
      <ListRow title={meter.name} description={after} leading={avatars} />
    </View>
  );
}

function SkippedRow({ row, reason }: SkippedStyleRow): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, name, color, icon } = row;
  return (
    <ListRow
      title={t(name ? 'styling.plan.namedRow' : 'styling.plan.row', { rowNumber, name })}
      description={t(`styling.plan.reasons.${reason}`, { color, icon })}
    />
  );
}
