import { useCalendar } from '@marceloterreiro/flash-calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Notice, Row, showToast } from '@/components/ui';
import { sizes, useIsNarrowScreen } from '@/design';
import {
  isRangeEnd,
  MAX_DATE_COUNT,
  selectDate,
  toggleDates,
  type BookingSchedule,
} from '@/domain/bookingSchedule';
import { addCalendarMonths } from '@/domain/venueTime';
import { useMonthAvailability } from '@/hooks/bookings';
import { useToday } from '@/hooks/useNow';
import type { ScheduleSelection } from '@/hooks/useScheduleSelection';
import { getErrorMessage } from '@/network/errorMessage';

import { CalendarDay, type DaySelection } from './CalendarDay';
import { MonthNavigation, WeekdayRow } from './CalendarHeader';

interface AvailabilityCalendarProps {
  selection: ScheduleSelection;
  onChange: (dates: string[]) => void;
}

const toMonth = (date: string) => date.slice(0, 'YYYY-MM'.length);

function getDaySelection({ dates, isRepeating }: BookingSchedule, date: string): DaySelection {
  const [firstDate = '', lastDate] = dates;
  if (isRepeating || !lastDate) return dates.includes(date) ? 'single' : 'none';
  if (date === firstDate) return 'first';
  if (date === lastDate) return 'last';
  return date > firstDate && date < lastDate ? 'middle' : 'none';
}

export function AvailabilityCalendar({ selection, onChange }: AvailabilityCalendarProps) {
  const { service, dogCount, isStaffAction } = selection.context;
  const { t } = useTranslation(['booking', 'common']);
  const today = useToday();
  const isNarrowScreen = useIsNarrowScreen();
  const [firstDate = today] = selection.schedule.dates;
  const [month, setMonth] = useState(toMonth(firstDate > today ? firstDate : today));
  const monthStart = `${month}-01`;
  const availability = useMonthAvailability({ ...selection.query, month, dogCount });
  const { weeksList } = useCalendar({ calendarMonthId: monthStart });
  const days = new Map(availability.data?.items.map((day) => [day.date, day]));
  // A stay that began before today keeps its first date, so each press moves its last date.
  const hasStarted = isStaffAction && firstDate < today;
  const schedule = hasStarted ? { ...selection.schedule, dates: [firstDate] } : selection.schedule;

  function isSelectable(date: string): boolean {
    const status = days.get(date)?.status;
    if (!status) return false;
    if (status === 'available' || status === 'limited') return true;
    if (schedule.isRepeating && schedule.dates.includes(date)) return true;
    // A hotel guest does not stay the night of the check-out date.
    if (service === 'hotel' && isRangeEnd(service, schedule, date)) return true;
    return status === 'full' && isStaffAction;
  }

  function changeDates(dates: string[]): void {
    if (dates.length <= MAX_DATE_COUNT) onChange(dates);
    else showToast(t('schedule.tooManyDates', { maxCount: MAX_DATE_COUNT }), 'info');
  }

  function toggleColumn(columnIndex: number): void {
    const dates = weeksList.flatMap((week) => week[columnIndex]?.id ?? []).filter(isSelectable);
    changeDates(toggleDates(schedule.dates, dates));
  }

  return (
    <>
      {availability.error && !availability.data && (
        <Notice
          tone="danger"
          message={getErrorMessage(availability.error)}
          action={{ label: t('common:actions.retry'), onPress: availability.refetch }}
        />
      )}
      {availability.data && availability.data.capacity < dogCount && (
        <Notice
          tone="warning"
          message={t('schedule.overCapacity', { count: availability.data.capacity })}
        />
      )}
      <Card
        padding={isNarrowScreen ? 'xs' : 'sm'}
        gap="xs"
        style={isNarrowScreen && styles.fullWidth}
      >
        <MonthNavigation
          monthStart={monthStart}
          isLoading={availability.isLoading}
          canGoBack={month > toMonth(today)}
          canGoForward={!availability.data || month < toMonth(availability.data.lastBookableDate)}
          onShift={(monthCount) => setMonth(toMonth(addCalendarMonths(monthStart, monthCount)))}
        />
        <WeekdayRow onPressColumn={schedule.isRepeating ? toggleColumn : undefined} />
        {weeksList.map((week) => (
          <Row key={week[0]?.id} gap="none" align="stretch">
            {week.map(({ id: date, date: localDate, isDifferentMonth }) =>
              isDifferentMonth ? (
                <View key={date} style={{ flex: 1 }} />
              ) : (
                <CalendarDay
                  key={date}
                  date={date}
                  label={String(localDate.getDate())}
                  availability={days.get(date)}
                  selection={getDaySelection(selection.schedule, date)}
                  isToday={date === today}
                  disabled={!isSelectable(date)}
                  onPress={() => changeDates(selectDate(service, schedule, date))}
                />
              ),
            )}
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt columns fit in 320 pt only without the screen's gutters.
  fullWidth: { marginHorizontal: -sizes.gutter, borderRadius: 0 },
});
