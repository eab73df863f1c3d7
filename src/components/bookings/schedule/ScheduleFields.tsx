import { useTranslation } from 'react-i18next';

import { InlineNote, playHaptic, SegmentedControl, Stack } from '@/components/ui';
import { canRepeat, isStayService, type BookingSchedule } from '@/domain/bookingSchedule';
import type { ScheduleSelection } from '@/hooks/useScheduleSelection';
import { useFormatters } from '@/i18n/useFormatters';

import { AvailabilityCalendar } from './AvailabilityCalendar';
import { TimeSlotSelector } from './TimeSlotSelector';

interface ScheduleFieldsProps {
  selection: ScheduleSelection;
  onChange: (changes: Partial<BookingSchedule>) => void;
}

/** The calendar and the time selectors. */
export function ScheduleFields({ selection, onChange }: ScheduleFieldsProps) {
  const { t } = useTranslation('booking');
  const { formatDate } = useFormatters();
  const { context, schedule, start, end } = selection;
  const { service, isStaffAction, currentBooking } = context;

  function change(changes: Partial<BookingSchedule>): void {
    playHaptic('selection');
    onChange(changes);
  }

  function formatDetail(date: string | undefined): string | undefined {
    if (schedule.isRepeating && schedule.dates.length > 1) return t('schedule.eachDay');
    return date && formatDate(date);
  }

  function getEndPlaceholder(): string | undefined {
    if (!end.date)
      return t(service === 'hotel' ? 'schedule.chooseCheckOut' : 'schedule.chooseDate');
    return isStayService(service) || start.time ? undefined : t('schedule.chooseStartFirst');
  }

  return (
    <>
      {canRepeat(service) && !currentBooking && (
        <Stack gap="sm">
          <SegmentedControl
            options={[
              { value: false, label: t(`schedule.singleModes.${service}`) },
              { value: true, label: t('schedule.repeatingMode') },
            ]}
            value={schedule.isRepeating}
            onChange={(isRepeating) => {
              if (isRepeating === schedule.isRepeating) return;
              onChange({ isRepeating, dates: schedule.dates.slice(0, 1) });
            }}
          />
          {schedule.isRepeating && <InlineNote icon="repeat" text={t('schedule.repeatingHint')} />}
        </Stack>
      )}
      <AvailabilityCalendar selection={selection} onChange={(dates) => change({ dates })} />
      <TimeSlotSelector
        title={t(`startLabels.${service}`)}
        detail={formatDetail(start.date)}
        placeholder={start.date ? undefined : t('schedule.chooseDate')}
        field={start}
        allowsFullTimes={isStaffAction}
        onChange={(startTime) => change({ startTime })}
      />
      {service === 'grooming' ? (
        end.time && (
          <InlineNote icon="time-outline" text={t('schedule.endsAt', { time: end.time })} />
        )
      ) : (
        <TimeSlotSelector
          title={t(`endLabels.${service}`)}
          detail={formatDetail(end.date)}
          placeholder={getEndPlaceholder()}
          field={end}
          allowsFullTimes={isStaffAction}
          onChange={(endTime) => change({ endTime })}
        />
      )}
    </>
  );
}
