import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Row, ServiceIcon, Text, Touchable } from '@/components/ui';
import { createThemedStyles, spacing, useIsLargeText } from '@/design';
import { SERVICES } from '@/domain/services';

export function ServiceShortcuts() {
  const { t } = useTranslation(['booking', 'common']);
  const router = useRouter();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card variant="hero" gap="lg">
      <Text variant="subheading" color="onHero" role="heading">
        {t('list.shortcutsTitle')}
      </Text>
      <Row wrap={isLargeText} gap={isLargeText ? 'md' : 'xs'} align="flex-start">
        {SERVICES.map((service) => (
          <Touchable
            key={service}
            onPress={() => router.push({ pathname: '/bookings/new', params: { service } })}
            style={[styles.shortcut, isLargeText && styles.half]}
          >
            <ServiceIcon service={service} />
            <Text variant="captionStrong" color="onHero" align="center">
              {t(`common:services.${service}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(() => ({
  shortcut: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  half: { flexBasis: '45%' },
}));
