import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Share from 'lucide-react-native/icons/share';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { openExport } from '../export/export-routes';
import { openImport } from '../import/import-routes';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.data')}>
      <Card isList>
        <ListRow
          icon={FileInput}
          title={t('import.action')}
          description={t('import.actionHint')}
          onPress={() => openImport()}
        />
        <ListRow
          icon={Share}
          title={t('export.title')}
          description={t('export.settingsHint')}
          onPress={() => openExport()}
        />
        <ListRow
          icon={Truck}
          title={t('moving.title')}
          description={t('moving.settingsHint')}
          onPress={() => router.navigate('/moving')}
        />
      </Card>
    </Section>
  );
}
