import { router } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

export function StylingSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('styling.settingsSection')}>
      <Card isList>
        <ListRow
          icon={Palette}
          title={t('styling.title')}
          description={t('styling.settingsHint')}
          onPress={() => router.navigate('/styles')}
        />
      </Card>
    </Section>
  );
}
