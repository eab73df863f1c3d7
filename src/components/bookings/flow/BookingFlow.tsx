import { useIsFocused, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import {
  Button,
  playHaptic,
  ScrollScreen,
  showToast,
  useAndroidBack,
  useDiscardGuard,
} from '@/components/ui';
import type { BookingResponse, Service } from '@/network/generated';

import type { BookableDog } from '../BookingOverviewCard';
import { useBookingFormatters } from '../useBookingFormatters';

import { DogChoices } from './DogChoices';
import { ReviewStep, type ReviewedRequest } from './ReviewStep';
import { ScheduleStep } from './ScheduleStep';
import { ServiceChoices } from './ServiceChoices';
import { useBookingDraft } from './useBookingDraft';

const STEP_COUNT = 3;

export interface BookingFlowProps {
  dogs: BookableDog[];
  initialDogId?: string;
  initialService?: Service;
  /** Staff book in the name of the dogs' owner. */
  isForCustomer: boolean;
}

export function BookingFlow({
  dogs,
  initialDogId,
  initialService,
  isForCustomer,
}: BookingFlowProps) {
  const { t } = useTranslation('booking');
  const router = useRouter();
  const { formatTitle } = useBookingFormatters();
  const initialDogs = dogs.filter((dog) => dogs.length === 1 || dog.id === initialDogId);
  const { draft, updateDraft, updateSchedule, selectService } = useBookingDraft({
    dogIds: initialDogs.map((dog) => dog.id),
    service: initialService ?? null,
  });
  const [isScheduling, setIsScheduling] = useState(initialDogs.length > 0 && !!initialService);
  const [reviewed, setReviewed] = useState<ReviewedRequest | null>(null);
  const releaseGuard = useDiscardGuard(draft.schedule.dates.length > 0 || draft.note !== '');
  const selectedDogs = dogs.filter((dog) => draft.dogIds.includes(dog.id));
  const goToPreviousStep = () => (reviewed ? setReviewed(null) : setIsScheduling(false));
  useAndroidBack(goToPreviousStep, useIsFocused() && isScheduling);

  function openBooking(booking: BookingResponse): void {
    playHaptic('success');
    showToast(t(isForCustomer ? 'flow.booked' : 'flow.requested'));
    releaseGuard();
    router.replace(`/bookings/${booking.id}`);
  }

  const renderHeader = (title: string, current: number) => (
    <NavigationHeader
      title={title}
      step={{ current, total: STEP_COUNT }}
      onBack={isScheduling ? goToPreviousStep : undefined}
      fallbackHref="/booking"
    />
  );

  if (reviewed) {
    return (
      <ReviewStep
        header={renderHeader(t('flow.reviewTitle'), 3)}
        dogs={selectedDogs}
        reviewed={reviewed}
        draft={draft}
        isForCustomer={isForCustomer}
        onChange={updateDraft}
        onChangeDates={goToPreviousStep}
        onCreated={openBooking}
      />
    );
  }
  if (isScheduling && draft.service) {
    return (
      <ScheduleStep
        header={renderHeader(formatTitle(draft.service, selectedDogs), 2)}
        service={draft.service}
        dogIds={selectedDogs.map((dog) => dog.id)}
        schedule={draft.schedule}
        isForCustomer={isForCustomer}
        onChange={updateSchedule}
        onReview={setReviewed}
      />
    );
  }
  return (
    <ScrollScreen
      header={renderHeader(t('flow.title'), 1)}
      gap="xl"
      footer={
        <Button
          label={t(selectedDogs.length > 0 ? 'flow.chooseDates' : 'flow.chooseDog')}
          disabled={selectedDogs.length === 0 || !draft.service}
          onPress={() => setIsScheduling(true)}
        />
      }
    >
      <DogChoices
        dogs={dogs}
        selectedIds={draft.dogIds}
        onChange={(dogIds) => updateDraft({ dogIds })}
      />
      <ServiceChoices
        selectedDogs={selectedDogs}
        service={draft.service}
        onChange={selectService}
      />
    </ScrollScreen>
  );
}
