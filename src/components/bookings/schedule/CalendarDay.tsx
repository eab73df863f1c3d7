import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/components/ui';
import { createThemedStyles, radius, sizes, type ColorName } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';
import type { DayAvailability } from '@/network/generated';

export type DaySelection = 'none' | 'single' | 'first' | 'middle' | 'last';

const MAX_FONT_SCALE = 1.3;

interface CalendarDayProps {
  date: string;
  label: string;
  availability: DayAvailability | undefined;
  selection: DaySelection;
  isToday: boolean;
  disabled: boolean;
  onPress: () => void;
}

function getNumberColor({ selection, disabled, isToday }: CalendarDayProps): ColorName {
  if (selection === 'middle') return 'text';
  if (selection !== 'none') return 'onPrimary';
  if (disabled) return 'textDisabled';
  return isToday ? 'primary' : 'text';
}

export function CalendarDay(props: CalendarDayProps) {
  const { date, label, availability, selection, isToday, disabled, onPress } = props;
  const { t } = useTranslation('booking');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const status = availability?.status ?? 'available';
  const statusText =
    status === 'available'
      ? null
      : t(`calendar.${status}`, { remainingCount: availability?.remainingCount });
  const isEndpoint = selection !== 'none' && selection !== 'middle';
  const statusColor = status === 'limited' ? 'warning' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-label={[formatDate(date, 'long'), statusText].filter(Boolean).join(', ')}
      aria-checked={selection !== 'none'}
      disabled={disabled}
      onPress={onPress}
      style={[styles.day, isEndpoint && styles.endpoint, selection !== 'none' && styles[selection]]}
    >
      <Text
        variant={isEndpoint || isToday ? 'bodyStrong' : 'body'}
        color={getNumberColor(props)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[isToday && styles.today, status === 'full' && disabled && styles.full]}
      >
        {label}
      </Text>
      {statusText && (
        <Text
          variant="micro"
          color={isEndpoint ? 'onPrimary' : statusColor}
          numberOfLines={1}
          style={styles.status}
        >
          {statusText}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  endpoint: { backgroundColor: colors.primary },
  single: { borderRadius: radius.control },
  first: { borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  middle: { backgroundColor: colors.primaryTint },
  last: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
  status: { position: 'absolute', bottom: 0 },
  today: { textDecorationLine: 'underline' },
  full: { textDecorationLine: 'line-through' },
}));
