import { useQuery } from '@tanstack/react-query';

import { addStaffMember, listStaffMembers, setUserRole, type UserRole } from '@/network/generated';

import { currentUserKeys } from './currentUser';
import { useApiMutation } from './useApiMutation';

const staffMemberKeys = { all: ['staffMembers'] as const };

export function useStaffMemberList() {
  return useQuery({
    queryKey: staffMemberKeys.all,
    queryFn: async () => (await listStaffMembers()).data.items,
  });
}

export function useAddStaffMember() {
  return useApiMutation({
    mutationFn: (body: { identifier: string }, { headers }) => addStaffMember({ body, headers }),
    invalidates: [staffMemberKeys.all],
  });
}

export function useSetUserRole() {
  return useApiMutation({
    mutationFn: ({ userId, role }: { userId: string; role: UserRole }, { headers }) =>
      setUserRole({ path: { user_id: userId }, body: { role }, headers }),
    invalidates: [staffMemberKeys.all, currentUserKeys.all],
  });
}
