import { useTranslation } from 'react-i18next';

import type { BookingEstimate } from '@/network/generated';

import type { BookableDog } from '../BookingOverviewCard';
import { CancelDeadlineNote } from '../CancelDeadlineNote';
import { EstimateCard, EstimateLines } from '../EstimateCard';

interface ReviewEstimateProps {
  estimate: BookingEstimate;
  dogs: BookableDog[];
  isForCustomer: boolean;
}

export function ReviewEstimate({ estimate, dogs, isForCustomer }: ReviewEstimateProps) {
  const { t } = useTranslation('booking');
  return (
    <>
      <EstimateCard
        totalKrw={estimate.estimateKrw}
        footnote={isForCustomer ? undefined : t('estimate.requestFootnote')}
      >
        {estimate.dogs.map(({ dogId, estimate: dogEstimate }) => (
          <EstimateLines
            key={dogId}
            title={dogs.length > 1 ? dogs.find((dog) => dog.id === dogId)?.name : undefined}
            estimate={dogEstimate}
          />
        ))}
      </EstimateCard>
      {!isForCustomer && <CancelDeadlineNote {...estimate} />}
    </>
  );
}
