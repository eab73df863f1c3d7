import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookingList } from '@/components/bookings/BookingList';
import { TabHeader } from '@/components/navigation';
import { FloatingActionButton, IconButton, Screen } from '@/components/ui';
import { useIsFamilyOnly } from '@/hooks/dogs';

export default function BookingListRoute() {
  const { t } = useTranslation(['booking', 'common']);
  const router = useRouter();
  const isFamilyOnly = useIsFamilyOnly();
  return (
    <Screen
      header={
        <TabHeader title={t('common:tabs.booking')}>
          <IconButton
            icon="ticket-outline"
            label={t('list.vouchers')}
            onPress={() => router.push('/vouchers')}
          />
          <IconButton
            icon="storefront-outline"
            label={t('list.venue')}
            onPress={() => router.push('/venue')}
          />
        </TabHeader>
      }
      floatingAction={
        isFamilyOnly ? undefined : (
          <FloatingActionButton
            icon="add"
            label={t('flow.title')}
            onPress={() => router.push('/bookings/new')}
          />
        )
      }
    >
      <BookingList />
    </Screen>
  );
}
