import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Badge,
  confirmAction,
  ListCard,
  ListRow,
  showToast,
  UserAvatar,
  type IconName,
} from '@/components/ui';
import { useSetUserRole } from '@/hooks/staffMembers';
import type { StaffMemberResponse, UserRole } from '@/network/generated';

const ROLE_ACTIONS: { role: UserRole; icon: IconName }[] = [
  { role: 'admin', icon: 'key-outline' },
  { role: 'staff', icon: 'person-outline' },
  { role: 'guardian', icon: 'person-remove-outline' },
];

function getMemberName({ displayName, displayAuthId }: StaffMemberResponse): string {
  return displayName || displayAuthId;
}

export function StaffMemberList({ members }: { members: StaffMemberResponse[] }) {
  const { t } = useTranslation(['staff', 'common']);
  const setUserRole = useSetUserRole();
  const [selectedMember, setSelectedMember] = useState<StaffMemberResponse>();

  async function changeRole(member: StaffMemberResponse, role: UserRole) {
    const isConfirmed = await confirmAction({
      title: t(`team.question.${role}`, { name: getMemberName(member) }),
      message: t(`team.effect.${role}`, { name: getMemberName(member) }),
      confirmLabel: t(`team.change.${role}`),
      isDestructive: role === 'guardian',
    });
    if (!isConfirmed) return;
    setUserRole.mutate(
      { userId: member.id, role },
      { onSuccess: () => showToast(t('common:saved')) },
    );
  }

  return (
    <>
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={getMemberName(member)}
            subtitle={member.displayAuthId}
            leading={<UserAvatar name={member.displayName} />}
            detail={
              <Badge
                label={t(`team.roles.${member.role}`)}
                tone={member.role === 'admin' ? 'warning' : 'primary'}
              />
            }
            onPress={() => setSelectedMember(member)}
          />
        ))}
      </ListCard>
      {selectedMember && (
        <ActionSheet
          visible
          title={getMemberName(selectedMember)}
          onClose={() => setSelectedMember(undefined)}
          actions={ROLE_ACTIONS.filter(({ role }) => role !== selectedMember.role).map(
            ({ role, icon }) => ({
              label: t(`team.change.${role}`),
              icon,
              isDestructive: role === 'guardian',
              onPress: () => changeRole(selectedMember, role),
            }),
          )}
        />
      )}
    </>
  );
}
