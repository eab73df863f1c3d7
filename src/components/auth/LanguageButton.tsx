import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { Icon, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useLanguage } from '@/i18n/useLanguage';

export function LanguageButton() {
  const { t } = useTranslation('settings');
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('language')}, ${languageName}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="globe-outline" size={sizes.iconSmall} color="textSecondary" />
        <Text variant="caption">{languageName}</Text>
        <Icon name="chevron-down" size={sizes.iconSmall} color="textSecondary" />
      </Touchable>
      <LanguageSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
