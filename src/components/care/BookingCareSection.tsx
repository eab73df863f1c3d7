import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Card,
  isUnavailableError,
  ListCard,
  ListRow,
  QueryView,
  Section,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useBookingCare } from '@/hooks/care';
import { useIsStaff } from '@/hooks/currentUser';
import { useFormatters } from '@/i18n/useFormatters';
import type { BookingCareResponse } from '@/network/generated';

import { CareSheetCard, isCareSheetEmpty } from './CareSheetCard';
import { useDescribeRecord } from './DoseRow';
import { getDoseKey, StayDoseRow } from './StayDoseRow';
import { StayMedicineSection } from './StayMedicineSection';
import { VaccinationFlagNote } from './VaccinationFlagNote';

function DoseSections({ care: { dueDoses, earlierDoses } }: { care: BookingCareResponse }) {
  const { t } = useTranslation('care');
  const { formatDate } = useFormatters();
  const describeRecord = useDescribeRecord();
  return (
    <>
      {dueDoses.length > 0 && (
        <Section title={t('doses.title')}>
          <ListCard>
            {dueDoses.map((dose) => (
              <StayDoseRow key={getDoseKey(dose)} dose={dose} />
            ))}
          </ListCard>
        </Section>
      )}
      {earlierDoses.length > 0 && (
        <Section title={t('doses.earlier')}>
          <ListCard>
            {earlierDoses.map((record) => (
              <ListRow
                key={record.id}
                title={record.label}
                subtitle={describeRecord(record)}
                value={formatDate(record.date)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

function CareSheetSection({ care }: { care: BookingCareResponse }) {
  const { t } = useTranslation(['care', 'common']);
  const router = useRouter();
  const isStaff = useIsStaff();
  const { dogId, careSheet, vaccinationFlags, canEdit } = care;
  const canUpdateDiary = canEdit && !isStaff;
  const editAction = {
    label: isCareSheetEmpty(careSheet) ? t('sheet.fillIn') : t('common:actions.edit'),
    onPress: () => router.push(`/dogs/${dogId}/care-sheet`),
  };
  const openHealthDiary = () => router.dismissTo(`/diary?dogId=${dogId}&section=health`);
  return (
    <Section title={t('sheet.title')} action={canEdit ? editAction : undefined}>
      {vaccinationFlags.length > 0 && (
        <Card gap="sm" onPress={canUpdateDiary ? openHealthDiary : undefined}>
          <VaccinationFlagNote flags={vaccinationFlags} />
          {canUpdateDiary && (
            <Text variant="captionStrong" color="primary">
              {t('flags.update')}
            </Text>
          )}
        </Card>
      )}
      <CareSheetCard careSheet={careSheet} />
    </Section>
  );
}

/** The doses, medicine, vaccination flags and care sheet on a booking's detail screen. */
export function BookingCareSection({ bookingId }: { bookingId: string }) {
  const query = useBookingCare(bookingId);
  // A past booking outlives its dog.
  if (isUnavailableError(query.error)) return null;
  return (
    <QueryView query={query} skeleton={<SkeletonList rowCount={2} />} compact>
      {(care) => (
        <>
          <DoseSections care={care} />
          {care.isActive && <StayMedicineSection bookingId={bookingId} care={care} />}
          {care.isActive && <CareSheetSection care={care} />}
        </>
      )}
    </QueryView>
  );
}
