import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing, tones, useTheme, type ColorName, type Tone } from '@/design';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

export function Notice({ message, title, tone = 'primary', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { text, tint } = tones[tone];
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      padding="md"
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon ?? (isProblem ? 'alert-circle' : 'information-circle')} color={text} />
      <Stack gap="xs" align="flex-start" flex>
        {title ? (
          <Text variant="bodyStrong" color={text}>
            {title}
          </Text>
        ) : null}
        <Text>{message}</Text>
        {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

interface InlineNoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** One small line with an icon. A `color` also makes it bold. */
export function InlineNote({ icon, text, color }: InlineNoteProps) {
  return (
    <Row style={styles.inlineNote}>
      <Icon name={icon} size={sizes.iconSmall} color={color ?? 'textSecondary'} />
      <Text variant={color ? 'captionStrong' : 'caption'} color={color}>
        {text}
      </Text>
    </Row>
  );
}

export function ConnectionBanner() {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Row
      role="status"
      justify="center"
      padding="sm"
      style={[styles.banner, { backgroundColor: colors.warningTint }]}
    >
      <InlineNote icon="cloud-offline" color="warning" text={t('connectionBanner')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control },
  inlineNote: { flexShrink: 1 },
  action: { marginTop: spacing.xs },
  banner: { marginHorizontal: sizes.gutter, marginBottom: spacing.sm, borderRadius: radius.chip },
});
