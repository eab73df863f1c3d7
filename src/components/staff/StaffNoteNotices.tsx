import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';

const MAX_NOTE_COUNT = 2;

/** The newest staff notes on a customer, such as who collects the dog. */
export function StaffNoteNotices({ customerId }: { customerId: string | null }) {
  const { t } = useTranslation('staff');
  const notes = useCustomer(customerId).data?.notes ?? [];
  return notes
    .slice(0, MAX_NOTE_COUNT)
    .map(({ id, body }) => (
      <Notice key={id} tone="neutral" icon="lock-closed" title={t('staffNote')} message={body} />
    ));
}
