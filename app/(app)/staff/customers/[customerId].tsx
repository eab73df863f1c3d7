import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CustomerDeleteButton } from '@/components/customers/CustomerDeleteButton';
import { CustomerPage } from '@/components/customers/CustomerPage';
import { CustomerPrimaryAction } from '@/components/customers/CustomerPrimaryAction';
import { NavigationHeader } from '@/components/navigation';
import { QueryView, Screen, SkeletonDetail, Stack } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';

export default function CustomerRoute() {
  const { t } = useTranslation('customers');
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const customer = useCustomer(customerId);
  return (
    <Screen
      header={
        <NavigationHeader
          title={t('customer')}
          fallbackHref="/staff/customers"
          trailing={
            customer.data?.hasLogin === false && <CustomerDeleteButton customer={customer.data} />
          }
        />
      }
      footer={customer.data && <CustomerPrimaryAction customer={customer.data} />}
    >
      <QueryView
        skeleton={
          <Stack padding="lg">
            <SkeletonDetail />
          </Stack>
        }
        query={customer}
      >
        {(data) => <CustomerPage customer={data} onRefresh={customer.refetch} />}
      </QueryView>
    </Screen>
  );
}
