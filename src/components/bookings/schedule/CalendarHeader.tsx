import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconButton, Row, Text, Touchable } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';

/** ISO weekdays in the order of the calendar's columns. */
const WEEKDAYS = [7, 1, 2, 3, 4, 5, 6];

interface MonthNavigationProps {
  monthStart: string;
  isLoading: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
  onShift: (monthCount: number) => void;
}

export function MonthNavigation(props: MonthNavigationProps) {
  const { t } = useTranslation('booking');
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.navigation}>
      <Row flex>
        <Text variant="subheading" role="heading">
          {formatDate(props.monthStart, 'yearMonth')}
        </Text>
        {props.isLoading && <ActivityIndicator color={colors.textSecondary} />}
      </Row>
      <IconButton
        icon="chevron-back"
        variant="plain"
        color="primary"
        label={t('calendar.previousMonth')}
        disabled={!props.canGoBack}
        onPress={() => props.onShift(-1)}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        color="primary"
        label={t('calendar.nextMonth')}
        disabled={!props.canGoForward}
        onPress={() => props.onShift(1)}
      />
    </Row>
  );
}

/** With `onPressColumn`, each weekday is a button that selects its whole column. */
export function WeekdayRow({ onPressColumn }: { onPressColumn?: (columnIndex: number) => void }) {
  const { t } = useTranslation('booking');
  const { formatWeekday } = useFormatters();
  const styles = useStyles();
  return (
    <Row gap="none">
      {WEEKDAYS.map((weekday, columnIndex) =>
        onPressColumn ? (
          <Touchable
            key={weekday}
            aria-label={t('calendar.everyWeekday', { weekday: formatWeekday(weekday, 'long') })}
            onPress={() => onPressColumn(columnIndex)}
            style={styles.weekdayButton}
          >
            <Text variant="captionStrong" color="primary">
              {formatWeekday(weekday, 'narrow')}
            </Text>
          </Touchable>
        ) : (
          <Text key={weekday} variant="caption" align="center" aria-hidden flex>
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ),
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  navigation: { paddingLeft: spacing.sm },
  weekdayButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    // A border separates the buttons, because a gap would shrink their touch targets.
    borderWidth: sizes.hairline,
    borderColor: colors.surface,
    backgroundColor: colors.primaryTint,
  },
}));
