import { Platform } from 'react-native';

import type { MailDraft } from '../../device/sharing/sharing-types';
import { createI18n } from '../../i18n/create-i18n';
import type { Language } from '../../i18n/language';
import { APP_VERSION, SUPPORT_EMAIL } from './app-info';

function describeSystem(): string {
  if (Platform.OS === 'ios') return `iOS ${Platform.Version}`;
  if (Platform.OS === 'android') return `Android (API ${Platform.Version})`;
  return 'Browser';
}

export function createSupportMail(language: Language): MailDraft {
  const { t } = createI18n(language);
  return {
    recipient: SUPPORT_EMAIL,
    subject: t('help.contact.subject', { version: APP_VERSION }),
    body: t('help.contact.body', { version: APP_VERSION, system: describeSystem() }),
  };
}
