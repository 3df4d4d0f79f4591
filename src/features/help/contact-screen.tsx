import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '../../i18n/language';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { FieldFrame } from '../../ui/form/field-frame';
import { SegmentedControl } from '../../ui/form/segmented-control';
import { Notice } from '../../ui/notice';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useDevice } from '../shell/services';
import { SUPPORT_EMAIL } from './app-info';
import { createSupportMail } from './support-mail';

/** Always shows the address, because a browser cannot tell whether a mail app opened. */
export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { composeMail, copyText } = useDevice();
  const showSnackbar = useSnackbar();
  const [language, setLanguage] = useState(useLanguage());
  const [composerState, setComposerState] = useState<'closed' | 'open' | 'unavailable'>('closed');

  const openComposer = async (): Promise<void> => {
    setComposerState('open');
    const hasMailApp = await composeMail(createSupportMail(language));
    setComposerState(hasMailApp ? 'closed' : 'unavailable');
  };
  const copyAddress = async (): Promise<void> => {
    if (await copyText(SUPPORT_EMAIL)) showSnackbar(t('help.contact.copied'));
  };

  return (
    <Screen title={t('help.contact.title')}>
      <Card>
        <Text role="heading" aria-level={2} variant="titleLarge">
          {t('help.contact.headline')}
        </Text>
        <Text variant="bodyLarge" tone="muted">
          {t('help.contact.introduction')}
        </Text>
        <FieldFrame label={t('help.contact.language')}>
          <SegmentedControl
            label={t('help.contact.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
        </FieldFrame>
        <Button
          icon={Mail}
          label={t('help.contact.compose')}
          isBusy={composerState === 'open'}
          onPress={() => void openComposer()}
        />
      </Card>
      {composerState === 'unavailable' && (
        <Notice severity="warning" message={t('help.contact.noMailApp')} />
      )}
      <Section title={t('help.contact.address')}>
        <Card>
          <Text selectable variant="titleMedium">
            {SUPPORT_EMAIL}
          </Text>
          <Button
            variant="secondary"
            icon={Copy}
            label={t('help.contact.copy')}
            onPress={() => void copyAddress()}
          />
        </Card>
      </Section>
    </Screen>
  );
}
