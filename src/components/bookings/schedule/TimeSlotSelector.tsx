import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Notice, Row, Section, Skeleton, Text } from '@/components/ui';
import { sizes, spacing, useIsLargeText } from '@/design';
import type { ScheduleSelection } from '@/hooks/useScheduleSelection';
import { getErrorMessage } from '@/network/errorMessage';

interface TimeSlotSelectorProps {
  title: string;
  detail?: string;
  /** Shown in place of the times until an earlier choice is made. */
  placeholder?: string;
  field: ScheduleSelection['start'];
  allowsFullTimes: boolean;
  onChange: (time: string) => void;
}

function TimeChips({ title, field, allowsFullTimes, onChange }: TimeSlotSelectorProps) {
  const { t } = useTranslation('booking');
  const scrollViewRef = useRef<ScrollView>(null);
  // The number of chips that stay visible before the initial one.
  const leadingChipCount = useIsLargeText() ? 1 : 2;
  const { options, time: selectedTime } = field;
  const initialIndex = options.findIndex(({ time, isFull }) =>
    selectedTime ? time === selectedTime : !isFull,
  );

  function scrollToInitialChip(contentWidth: number): void {
    const chipWidth = (contentWidth - 2 * sizes.gutter + spacing.sm) / options.length;
    const x = Math.max(0, initialIndex - leadingChipCount) * chipWidth;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToInitialChip}
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {options.map(({ time, isFull }) => (
          <Chip
            key={time}
            shape="box"
            label={isFull && allowsFullTimes ? `${time} · ${t('calendar.full')}` : time}
            selected={time === selectedTime}
            disabled={isFull && !allowsFullTimes}
            onPress={() => onChange(time)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function TimeSlotContent(props: TimeSlotSelectorProps) {
  const { t } = useTranslation(['booking', 'common']);
  const { slots, options, date } = props.field;
  if (props.placeholder) return <Placeholder text={props.placeholder} />;
  if (options.length > 0) return <TimeChips key={date} {...props} />;
  if (slots.data) return <Placeholder text={t('schedule.noTimes')} />;
  if (!slots.error) return <Skeleton height={sizes.touchTarget} />;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(slots.error)}
      action={{ label: t('common:actions.retry'), onPress: slots.refetch }}
    />
  );
}

function Placeholder({ text }: { text: string }) {
  return (
    <Row style={styles.placeholder}>
      <Text color="textSecondary">{text}</Text>
    </Row>
  );
}

export function TimeSlotSelector(props: TimeSlotSelectorProps) {
  return (
    <Section title={props.title} detail={props.detail}>
      <TimeSlotContent {...props} />
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: sizes.gutter },
  placeholder: { minHeight: sizes.touchTarget },
});
