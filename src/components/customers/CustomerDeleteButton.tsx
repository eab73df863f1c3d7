import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/components/navigation';
import { DeleteButton } from '@/components/staff/DeleteButton';
import { useDeleteCustomer } from '@/hooks/customers';
import type { CustomerSummary } from '@/network/generated';

export function CustomerDeleteButton({ customer }: { customer: CustomerSummary }) {
  const { t } = useTranslation('customers');
  const goBack = useGoBack('/staff/customers');
  const deleteCustomer = useDeleteCustomer();
  return (
    <DeleteButton
      title={t('deleteTitle')}
      message={t('deleteMessage', { name: customer.displayName })}
      loading={deleteCustomer.isPending}
      onDelete={() => deleteCustomer.mutate(customer.id, { onSuccess: () => goBack() })}
    />
  );
}
