import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { EmptyState, QueryView, ScrollScreen, SkeletonForm } from '@/components/ui';
import { useCareSheet } from '@/hooks/care';
import type { DogResponse } from '@/network/generated';

import { CareSheetCard, isCareSheetEmpty } from './CareSheetCard';
import { CareSheetForm } from './CareSheetForm';

/** A form for whoever may edit the dog, and a read-only card for everyone else. */
export function CareSheetScreen({ dog }: { dog: DogResponse }) {
  const { t } = useTranslation('care');
  const query = useCareSheet(dog.id);
  if (dog.canEdit && query.data) return <CareSheetForm dog={dog} careSheet={query.data} />;
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('sheet.title')} subtitle={dog.name} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonForm />}>
        {(careSheet) =>
          isCareSheetEmpty(careSheet) ? (
            <EmptyState picture="diary" message={t('sheet.empty')} />
          ) : (
            <CareSheetCard careSheet={careSheet} />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
