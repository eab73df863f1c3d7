import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { RoleGuide } from '@/components/staff/RoleGuide';
import { StaffMemberList } from '@/components/staff/StaffMemberList';
import { StaffMemberSheet } from '@/components/staff/StaffMemberSheet';
import { Button, QueryView, ScrollScreen } from '@/components/ui';
import { useStaffMemberList } from '@/hooks/staffMembers';

export default function TeamRoute() {
  const { t } = useTranslation('staff');
  const members = useStaffMemberList();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('menu.team')} fallbackHref="/staff/menu" />}
      footer={
        members.isSuccess && (
          <Button label={t('team.add')} icon="add" onPress={() => setIsAdding(true)} />
        )
      }
      gap="xl"
      onRefresh={members.refetch}
    >
      <QueryView query={members}>{(data) => <StaffMemberList members={data} />}</QueryView>
      {members.data && <RoleGuide />}
      {isAdding && <StaffMemberSheet onClose={() => setIsAdding(false)} />}
    </ScrollScreen>
  );
}
