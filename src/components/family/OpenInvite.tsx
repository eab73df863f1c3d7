import { useTranslation } from 'react-i18next';

import { confirmAction, IconButton } from '@/components/ui';
import { useRevokeInvite } from '@/hooks/family';
import { useFormatters } from '@/i18n/useFormatters';
import type { FamilyInvite } from '@/network/generated';

import { InviteCodeCard } from './InviteCodeCard';

export function OpenInvite({ invite }: { invite: FamilyInvite }) {
  const { t } = useTranslation('family');
  const { formatList } = useFormatters();
  const revokeInvite = useRevokeInvite();
  const names = formatList(invite.dogNames);

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: t('invite.revokeTitle'),
      message: t('invite.revokeMessage', { code: invite.code }),
      confirmLabel: t('invite.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeInvite.mutate(invite.id);
  }

  return (
    <InviteCodeCard
      code={invite.code}
      expiresAt={invite.expiresAt}
      title={t('invite.codeFor', { names })}
    >
      <IconButton
        icon="trash-outline"
        variant="overlay"
        label={t('invite.revoke')}
        loading={revokeInvite.isPending}
        onPress={confirmRevocation}
      />
    </InviteCodeCard>
  );
}
