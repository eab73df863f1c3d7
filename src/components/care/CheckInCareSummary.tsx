import { ListCard, QueryView, SkeletonList } from '@/components/ui';
import { useBookingCare } from '@/hooks/care';

import { CareSheetCard } from './CareSheetCard';
import { MedicineRow } from './MedicineRow';
import { VaccinationFlagNote } from './VaccinationFlagNote';

/** What staff read before they check a dog in. */
export function CheckInCareSummary({ bookingId }: { bookingId: string }) {
  const query = useBookingCare(bookingId);
  return (
    <QueryView query={query} skeleton={<SkeletonList rowCount={2} />} compact>
      {({ vaccinationFlags, medicines, careSheet }) => (
        <>
          <VaccinationFlagNote flags={vaccinationFlags} />
          {medicines.length > 0 && (
            <ListCard>
              {medicines.map((medicine) => (
                <MedicineRow key={medicine.scheduleId} medicine={medicine} />
              ))}
            </ListCard>
          )}
          <CareSheetCard careSheet={careSheet} />
        </>
      )}
    </QueryView>
  );
}
