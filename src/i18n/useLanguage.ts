import { useTranslation } from 'react-i18next';

import { i18n } from './index';
import { resolveLanguage, type Language } from './languages';

export function useLanguage(): Language {
  const translation = useTranslation('common', { i18n });
  return resolveLanguage([translation.i18n.language]);
}
