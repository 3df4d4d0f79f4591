import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { APP_VERSION } from './app-info';
import { ContactRow, ShareAppRow, TutorialRow } from './help-rows';

export function HelpSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('help.settingsSection')}>
      <Card isList>
        <ListRow
          icon={CircleQuestionMark}
          title={t('help.title')}
          description={t('help.settingsHint')}
          onPress={() => router.navigate('/help')}
        />
        <TutorialRow />
        <ContactRow />
        <ListRow
          icon={EyeOff}
          title={t('privacy.title')}
          description={t('privacy.hint')}
          onPress={() => router.navigate('/help/privacy')}
        />
        <ShareAppRow />
      </Card>
    </Section>
  );
}

export function VersionLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text selectable variant="bodySmall" tone="muted" style={styles.version}>
      {t('common.appName')} · {t('help.version', { version: APP_VERSION })}
    </Text>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
