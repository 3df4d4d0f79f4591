import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui/list-row';
import { usePrompt } from '../../ui/overlay/prompt';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useDevice } from '../shell/services';
import { APP_URL } from './app-info';

export function TutorialRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={GraduationCap}
      title={t('tutorial.title')}
      description={t('tutorial.hint')}
      onPress={() => router.navigate('/help/tutorial')}
    />
  );
}

export function ContactRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Mail}
      title={t('help.contact.title')}
      description={t('help.contact.hint')}
      onPress={() => router.navigate('/help/contact')}
    />
  );
}

export function ShareAppRow(): ReactElement {
  const { t } = useTranslation();
  const { shareText, copyText } = useDevice();
  const showPrompt = usePrompt();
  const showSnackbar = useSnackbar();

  const shareApp = async (): Promise<void> => {
    const message = t('help.share.message', { url: APP_URL });
    const hasShareSheet = await shareText(message);
    if (hasShareSheet) return;
    const choice = await showPrompt({
      title: t('help.share.title'),
      message,
      choices: [{ value: 'copy', label: t('help.share.copy') }],
    });
    if (choice && (await copyText(message))) showSnackbar(t('help.share.copied'));
  };
  return (
    <ListRow
      icon={Share2}
      title={t('help.share.title')}
      description={t('help.share.hint')}
      onPress={() => void shareApp()}
    />
  );
}
