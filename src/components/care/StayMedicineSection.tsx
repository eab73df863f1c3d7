import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconTile, ListCard, ListRow, Section } from '@/components/ui';
import { ISO_WEEKDAYS } from '@/domain/reminderSchedule';
import type { BookingCareResponse, StayMedicineResponse } from '@/network/generated';

import { MedicineRow } from './MedicineRow';
import { StayMedicineSheet } from './StayMedicineSheet';

const MAX_MEDICINE_COUNT = 10;

function createDraft(): StayMedicineResponse {
  return {
    scheduleId: randomUUID(),
    label: '',
    instructions: '',
    times: ['13:00'],
    days: ISO_WEEKDAYS,
    endDate: null,
  };
}

interface StayMedicineSectionProps {
  bookingId: string;
  care: BookingCareResponse;
}

export function StayMedicineSection({ bookingId, care }: StayMedicineSectionProps) {
  const { t } = useTranslation('care');
  const [draft, setDraft] = useState<StayMedicineResponse>();
  const { medicines, canEdit } = care;
  const canAdd = canEdit && medicines.length < MAX_MEDICINE_COUNT;
  if (medicines.length === 0 && !canEdit) return null;
  return (
    <Section title={t('medicines.title')}>
      <ListCard>
        {medicines.map((medicine) => (
          <MedicineRow
            key={medicine.scheduleId}
            medicine={medicine}
            onPress={canEdit ? () => setDraft(medicine) : undefined}
          />
        ))}
        {canAdd &&
          care.suggestedMedicines.map((medicine) => (
            <MedicineRow
              key={medicine.scheduleId}
              medicine={{ ...medicine, instructions: t('medicines.suggested') }}
              isSuggested
              badge={<Badge icon="add" label={t('medicines.addSuggested')} />}
              onPress={() => setDraft(medicine)}
            />
          ))}
        {canAdd && (
          <ListRow
            title={t('medicines.add')}
            titleColor="primary"
            leading={<IconTile icon="add" />}
            onPress={() => setDraft(createDraft())}
          />
        )}
      </ListCard>
      {draft && (
        <StayMedicineSheet
          bookingId={bookingId}
          draft={draft}
          medicines={medicines}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Section>
  );
}
