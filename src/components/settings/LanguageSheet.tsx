import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetProps } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { useLanguage } from '@/i18n/useLanguage';
import { updatePreferences } from '@/stores/preferencesStore';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSheet(props: Pick<SheetProps, 'visible' | 'onClose'>) {
  const { t } = useTranslation('settings');
  return (
    <OptionSheet
      {...props}
      title={t('language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={(language) => updatePreferences({ language })}
    />
  );
}
