import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Stack, Text } from '@/components/ui';
import { useIsNarrowScreen } from '@/design';

export function HomeShortcuts({ voucherCount }: { voucherCount: number }) {
  const { t } = useTranslation('home');
  const ShortcutLayout = useIsNarrowScreen() ? Stack : Row;
  const voucherLabel = t('shortcuts.vouchers');
  const shortcuts = [
    {
      href: '/vouchers',
      icon: 'ticket-outline',
      label: voucherCount > 0 ? `${voucherLabel} ${voucherCount}` : voucherLabel,
    },
    { href: '/shop', icon: 'bag-handle-outline', label: t('shortcuts.shop') },
    { href: '/venue', icon: 'storefront-outline', label: t('shortcuts.venue') },
  ] as const;
  return (
    <Row wrap>
      {shortcuts.map(({ href, icon, label }) => (
        <Card key={href} padding="md" style={styles.shortcut} onPress={() => router.push(href)}>
          <ShortcutLayout gap="sm" align="center" justify="center">
            <Icon name={icon} color="primary" />
            <Text variant="captionStrong" color="text">
              {label}
            </Text>
          </ShortcutLayout>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
