import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { Card, Icon, IconTile, Row, RowContent, Text } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';
import type { CareLog } from '@/network/generated';

import { CARE_LOG_FIELDS, formatCareLogValue } from './careLogFields';

/** Below this window width, in unscaled points, the four values take two rows. */
const MIN_SINGLE_ROW_WIDTH = 320;

export function CareLogCard({
  careLog,
  style,
}: {
  careLog: CareLog;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('careLogs');
  const { formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { authorName, updatedAt, note } = careLog;
  const author = authorName ? t('card.from', { name: authorName }) : t('card.fromUnknown');
  const flexBasis = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '40%' : 0;
  return (
    <Card style={style}>
      <Row gap="md">
        <RowContent
          leading={<IconTile icon="document-text" size={sizes.avatarSmall + spacing.xs} />}
          title={t('card.title')}
          subtitle={`${author} · ${formatTime(updatedAt)}`}
        />
      </Row>
      <Row wrap align="stretch">
        {CARE_LOG_FIELDS.map(({ name, icon }) => (
          <Card
            key={name}
            variant="inset"
            gap="none"
            padding="sm"
            style={[styles.value, { flexBasis }]}
          >
            <Icon name={icon} color="primary" />
            <Text variant="caption" align="center">
              {t(`fields.${name}`)}
            </Text>
            <Text variant="captionStrong" align="center">
              {formatCareLogValue(name, careLog[name])}
            </Text>
          </Card>
        ))}
      </Row>
      {note ? <Text>{note}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: {
    flexGrow: 1,
    alignItems: 'center',
  },
});
