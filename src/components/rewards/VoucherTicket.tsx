import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Badge, Card, IconTile, Row, RowContent, SERVICE_STYLES, Stack } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@/design';
import { countCalendarDays } from '@/domain/venueTime';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { VoucherResponse } from '@/network/generated';

const EXPIRY_WARNING_DAYS = 7;
const UNSELECTED_STYLE = { icon: 'gift', tone: 'warning' } as const;
const STATUS_TONES = { reserved: 'primary', used: 'neutral', expired: 'neutral' } as const;

function VoucherBadge({ voucher }: { voucher: VoucherResponse }) {
  const { t } = useTranslation('rewards');
  const dayCount = countCalendarDays(useToday(), voucher.expiresAt);
  if (voucher.status !== 'active') {
    return <Badge tone={STATUS_TONES[voucher.status]} label={t(`status.${voucher.status}`)} />;
  }
  return (
    <Badge
      tone={dayCount <= EXPIRY_WARNING_DAYS ? 'danger' : 'success'}
      label={dayCount > 0 ? t('vouchers.daysLeft', { count: dayCount }) : t('vouchers.lastDay')}
    />
  );
}

function Perforation() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="xs" aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <Svg height={sizes.selectedBorder} style={styles.line}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="5 5"
        />
      </Svg>
      <View style={styles.notch} />
    </Row>
  );
}

/** `children` appear below a perforated line. */
export function VoucherTicket({
  voucher,
  children,
}: PropsWithChildren<{ voucher: VoucherResponse }>) {
  const { t } = useTranslation('rewards');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { service, status } = voucher;
  const { icon, tone } = service ? SERVICE_STYLES[service] : UNSELECTED_STYLE;
  const isSpent = status === 'used' || status === 'expired';
  const date = formatDate(voucher.usedAt ?? voucher.expiresAt, isSpent ? 'withYear' : 'short');
  return (
    <Card gap="sm" style={styles.ticket}>
      <Row gap="md">
        <RowContent
          leading={<IconTile icon={icon} tone={isSpent ? 'neutral' : tone} />}
          title={t(`voucher.${service ?? 'unselected'}.name`)}
          titleColor={isSpent ? 'textSecondary' : 'text'}
          subtitle={t(`vouchers.subtitle.${status}`, { date })}
          badge={<VoucherBadge voucher={voucher} />}
        />
      </Row>
      {children ? (
        <>
          <Perforation />
          <Stack>{children}</Stack>
        </>
      ) : null}
    </Card>
  );
}

const NOTCH_SIZE = sizes.icon;

const useStyles = createThemedStyles((colors) => ({
  ticket: { overflow: 'hidden' },
  perforation: { marginHorizontal: -spacing.lg - NOTCH_SIZE / 2 },
  line: { flex: 1 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radius.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
