import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorSheet } from '@/components/staff/EditorSheet';
import { FormTextField } from '@/components/ui';
import { useSaveCustomer } from '@/hooks/customers';
import type { CustomerSummary } from '@/network/generated';
import { customerSchema } from '@/validation/staff';

const NAME_PATTERN = /[^\d\s+-]/;
/** A search for the last digits alone does not match. */
const FULL_PHONE_NUMBER_PATTERN = /^[\d\s+-]{9,}$/;

interface CustomerSheetProps {
  /** Undefined for a new customer. */
  customer?: CustomerSummary;
  /** What staff searched for before adding a customer. It prefills the name or the number. */
  searchText?: string;
  onClose: () => void;
}

/** The dog form opens above the customer page, to which it returns. */
function openFirstDogForm({ id }: CustomerSummary) {
  router.push(`/staff/customers/${id}`);
  router.push(`/dogs/new?ownerId=${id}`);
}

export function CustomerSheet({ customer, searchText = '', onClose }: CustomerSheetProps) {
  const { t } = useTranslation('customers');
  const saveCustomer = useSaveCustomer(customer?.id);
  const matchSearch = (pattern: RegExp) => (pattern.test(searchText) ? searchText : '');
  const form = useForm({
    resolver: zodResolver(customerSchema),
    defaultValues: {
      displayName: customer?.displayName ?? matchSearch(NAME_PATTERN),
      contactPhone: customer?.phone?.displayNumber ?? matchSearch(FULL_PHONE_NUMBER_PATTERN),
    },
  });
  return (
    <EditorSheet
      title={t(customer ? 'edit' : 'add')}
      form={form}
      onSave={saveCustomer.mutateAsync}
      onClose={onClose}
      {...(!customer && { onSaved: openFirstDogForm, submitButton: { label: t('saveAndAddDog') } })}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name')}
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="contactPhone"
        label={t('phone')}
        hint={t('phoneHint')}
        icon="call-outline"
        keyboardType="phone-pad"
        autoComplete="off"
      />
    </EditorSheet>
  );
}
