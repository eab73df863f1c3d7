import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, Row, Stack, Text } from '@/components/ui';
import { showToast, spacing } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';

interface InviteCodeCardProps extends PropsWithChildren {
  code: string;
  expiresAt: string;
  /** What the code is for. */
  title?: string;
}

export function InviteCodeCard({ code, expiresAt, title, children }: InviteCodeCardProps) {
  const { t } = useTranslation(['family', 'common']);
  const { formatDateTime } = useFormatters();

  async function copyCode() {
    await setStringAsync(code);
    showToast(t('invite.copied'));
  }

  function shareLink() {
    const link = createURL('join', { queryParams: { code } });
    Share.share({ message: t('invite.shareMessage', { code, link }) }).catch(() =>
      showToast(t('invite.shareFailed'), 'error'),
    );
  }

  return (
    <Card variant="hero">
      <Row align="flex-start">
        <Stack gap="xs" flex>
          <Text variant="caption" color="onHeroSecondary">
            {title ?? t('invite.code')}
          </Text>
          <Text variant="figureHuge" color="onHero" selectable style={styles.code}>
            {code}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {t('invite.validity', { time: formatDateTime(expiresAt) })}
          </Text>
        </Stack>
        {children}
      </Row>
      <ButtonRow>
        <Button
          label={t('invite.copy')}
          icon="copy-outline"
          variant="secondary"
          size="small"
          flex
          onPress={copyCode}
        />
        <Button
          label={t('common:actions.share')}
          icon="share-outline"
          variant="accent"
          size="small"
          flex
          onPress={shareLink}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: spacing.xs } });
