import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction, ListRow, UserAvatar } from '@/components/ui';
import { useCurrentUser } from '@/hooks/currentUser';
import { useRemoveMember } from '@/hooks/family';
import type { DogFamily, FamilyMember } from '@/network/generated';

/** The owner can remove a family member, and a family member can leave. */
export function MemberRow({ family, member }: { family: DogFamily; member: FamilyMember }) {
  const { t } = useTranslation('family');
  const router = useRouter();
  const removeMember = useRemoveMember(family.dog.id);
  const isSelf = useCurrentUser().id === member.userId;
  const canRemove = member.role === 'family' && (isSelf || family.role === 'owner');
  const actionName = isSelf ? 'leave' : 'remove';
  const names = { name: member.displayName, dogName: family.dog.name };

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t(`${actionName}.title`, names),
      message: t(`${actionName}.message`, names),
      confirmLabel: t(`${actionName}.action`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeMember.mutate(member.userId, { onSuccess: () => isSelf && router.dismissTo('/') });
  }

  return (
    <ListRow
      leading={<UserAvatar name={member.displayName} />}
      title={isSelf ? t('members.self', names) : member.displayName}
      subtitle={t(`roles.${member.role}`)}
      action={
        canRemove && (
          <Button
            label={t(`${actionName}.action`)}
            variant="secondary"
            size="small"
            loading={removeMember.isPending}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}
