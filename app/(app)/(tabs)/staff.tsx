import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardHeader } from '@/components/staff/board/BoardHeader';
import { BoardList } from '@/components/staff/board/BoardList';
import { BoardSheets, type BoardSheet } from '@/components/staff/board/BoardSheets';
import { BoardToolbar } from '@/components/staff/board/BoardToolbar';
import { FloatingActionButton, Screen } from '@/components/ui';
import { useStaffBoard } from '@/hooks/staffBoard';
import { useToday } from '@/hooks/useNow';

export default function StaffBoardRoute() {
  const { t } = useTranslation('staff');
  const today = useToday();
  // Undefined follows the current date past midnight.
  const [selectedDate, setSelectedDate] = useState<string>();
  const [sheet, setSheet] = useState<BoardSheet>();
  const date = selectedDate ?? today;
  const isDayEmpty = useStaffBoard(date).data?.items.length === 0;
  const changeDate = (day: string) => setSelectedDate(day === today ? undefined : day);

  return (
    <Screen
      header={<BoardHeader date={date} today={today} />}
      floatingAction={
        date === today &&
        !isDayEmpty && (
          <FloatingActionButton
            label={t('board.upload')}
            icon="camera"
            onPress={() => router.push('/staff/upload')}
          />
        )
      }
    >
      <BoardList
        date={date}
        toolbar={<BoardToolbar date={date} today={today} onChangeDate={changeDate} />}
        onOpenSheet={setSheet}
      />
      {sheet && <BoardSheets sheet={sheet} onChange={setSheet} />}
    </Screen>
  );
}
