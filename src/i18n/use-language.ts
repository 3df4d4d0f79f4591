import { useTranslation } from 'react-i18next';

import { detectLanguage, type Language } from './language';

export function useLanguage(): Language {
  return detectLanguage([useTranslation().i18n.language]);
}
