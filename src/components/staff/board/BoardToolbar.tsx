import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DateTimePrompt, IconButton, Row } from '@/components/ui';
import { createThemedStyles, radius } from '@/design';
import { addCalendarDays } from '@/domain/venueTime';

import { CareShortcuts } from './CareShortcuts';

interface BoardToolbarProps {
  date: string;
  today: string;
  onChangeDate: (date: string) => void;
}

/** Day navigation, and the shortcuts to today's doses and report cards. */
export function BoardToolbar({ date, today, onChangeDate }: BoardToolbarProps) {
  const { t } = useTranslation('staff', { keyPrefix: 'board' });
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const iconProps = { variant: 'plain', color: 'primary' } as const;
  return (
    <Row justify="space-between" wrap>
      <Row gap="none" justify="space-between" style={styles.dayControls}>
        <IconButton
          {...iconProps}
          icon="chevron-back"
          label={t('previousDay')}
          onPress={() => onChangeDate(addCalendarDays(date, -1))}
        />
        <IconButton
          {...iconProps}
          icon="calendar-outline"
          label={t('chooseDay')}
          onPress={() => setIsPickerOpen(true)}
        />
        <IconButton
          {...iconProps}
          icon="chevron-forward"
          label={t('nextDay')}
          onPress={() => onChangeDate(addCalendarDays(date, 1))}
        />
      </Row>
      {date === today ? (
        <CareShortcuts today={today} />
      ) : (
        <Button
          variant="plain"
          size="small"
          label={t('backToToday')}
          onPress={() => onChangeDate(today)}
        />
      )}
      {isPickerOpen && (
        <DateTimePrompt
          mode="date"
          title={t('chooseDay')}
          initialValue={date}
          onSelect={onChangeDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dayControls: { flexGrow: 1, borderRadius: radius.full, backgroundColor: colors.primaryTint },
}));
