import { useTranslation } from 'react-i18next';

import { InviteCodeCard } from '@/components/family/InviteCodeCard';
import { IconTile, ListCard, ListRow, Notice, Sheet, Spinner } from '@/components/ui';
import { useCreateOwnerInvite } from '@/hooks/customers';
import type { CustomerSummary } from '@/network/generated';

export function OwnerInviteRow({ customer }: { customer: CustomerSummary }) {
  const { t } = useTranslation('customers', { keyPrefix: 'invite' });
  const { data: invite, mutate, isPending, reset } = useCreateOwnerInvite();
  return (
    <>
      <ListCard>
        <ListRow
          title={t('title')}
          subtitle={t('description')}
          leading={<IconTile icon="key" tone="warning" />}
          trailing={isPending ? <Spinner /> : undefined}
          onPress={() => !isPending && mutate(customer.id)}
        />
      </ListCard>
      {invite && (
        <Sheet visible title={t('title')} onClose={reset}>
          <InviteCodeCard code={invite.code} expiresAt={invite.expiresAt} />
          <Notice message={t('instructions', { name: customer.displayName })} />
        </Sheet>
      )}
    </>
  );
}
