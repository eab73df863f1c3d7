import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Stack, Text } from '@/components/ui';
import { sizes, spacing, useIsLargeText, type ColorName } from '@/design';
import { countCareLogs, getNextDoseTime } from '@/domain/staffBoard';
import { toVenueInstant } from '@/domain/venueTime';
import { useStaffBoard } from '@/hooks/staffBoard';
import { useNow } from '@/hooks/useNow';

/** Below this width, the shortcuts wrap onto a row of their own. */
const MIN_ROW_WIDTH = 200;

interface ShortcutProps {
  label: string;
  /** Undefined until the board has loaded. */
  status?: string;
  color: ColorName;
  href: string;
}

function Shortcut({ label, status, color, href }: ShortcutProps) {
  return (
    <Card
      padding="xs"
      aria-label={[label, status].filter(Boolean).join(', ')}
      style={styles.shortcut}
      onPress={() => router.push(href)}
    >
      <Stack gap="none" style={styles.texts}>
        <Text variant="captionStrong" color="primary">
          {label}
        </Text>
        {status !== undefined && (
          <Text variant="caption" color={color}>
            {status}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

/** Links to today's doses and report cards, each with what is left to do. */
export function CareShortcuts({ today }: { today: string }) {
  const { t } = useTranslation('staff', { keyPrefix: 'board' });
  const now = useNow();
  const isLargeText = useIsLargeText();
  const bookings = useStaffBoard(today).data?.items;
  const doseTime = getNextDoseTime(bookings ?? []);
  const isDoseDue = doseTime !== undefined && new Date(toVenueInstant(today, doseTime)) <= now;
  const careLogCounts = countCareLogs(bookings ?? []);

  function describeDoses(): string {
    if (doseTime === undefined) return t('noDoseLeft');
    return t(isDoseDue ? 'doseDue' : 'nextDose', { time: doseTime });
  }

  return (
    <Row align="stretch" wrap={isLargeText} style={styles.row}>
      <Shortcut
        label={t('doses')}
        status={bookings && describeDoses()}
        color={isDoseDue ? 'danger' : 'textSecondary'}
        href="/staff/doses"
      />
      <Shortcut
        label={t('careLogs')}
        status={
          bookings &&
          t(careLogCounts.totalCount > 0 ? 'careLogProgress' : 'noCareLogDue', careLogCounts)
        }
        color="textSecondary"
        href="/staff/care-logs"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, minWidth: MIN_ROW_WIDTH },
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  texts: { paddingHorizontal: spacing.sm },
});
