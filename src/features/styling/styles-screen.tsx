import { router } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listMeterSections, type MeterSection } from '../../domain/meters/arrangement';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { MeterAvatar } from '../../ui/meter-avatar';
import { Screen } from '../../ui/screen';
import { TwoColumns } from '../../ui/two-columns';
import { openNewMeterForm } from '../meters/meter-routes';
import { useHousehold } from '../shell/store-context';
import { describeStyle } from './describe-style';
import { StyleFileSection } from './style-file-section';
import { StyleImportPreview, type StyleFile } from './style-import-preview';

export function StylesScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const [openedFile, setOpenedFile] = useState<StyleFile | null>(null);

  if (openedFile)
    return <StyleImportPreview file={openedFile} onClose={() => setOpenedFile(null)} />;
  if (household.meters.length === 0) {
    return (
      <Screen title={t('styling.title')}>
        <EmptyState
          icon={Palette}
          title={t('styling.empty.title')}
          message={t('styling.empty.message')}
        >
          <Button label={t('meters.empty.addFirst')} onPress={openNewMeterForm} />
        </EmptyState>
      </Screen>
    );
  }

  const sections = listMeterSections(household).filter(({ meters }) => meters.length > 0);
  return (
    <Screen width="wide" title={t('styling.title')}>
      <TwoColumns
        first={<StyleFileSection onOpen={setOpenedFile} />}
        second={sections.map((section) => (
          <MeterStyleList key={section.group?.id ?? ''} {...section} />
        ))}
      />
    </Screen>
  );
}

function MeterStyleList({ group, meters }: MeterSection): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={group?.name ?? t('meters.title')}>
      <Card isList>
        {meters.map((meter) => (
          <ListRow
            key={meter.id}
            title={meter.name}
            description={describeStyle(t, meter)}
            leading={<MeterAvatar meter={meter} />}
            onPress={() => router.navigate(`/styles/${meter.id}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
