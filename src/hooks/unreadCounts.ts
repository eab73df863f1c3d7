import { useQuery } from '@tanstack/react-query';

import { getUnreadCounts } from '@/network/generated';

import { useIsStaff } from './currentUser';

export const unreadCountKeys = { all: ['unreadCounts'] as const };

/** The customers' messages that no staff member has read; 0 for a guardian. */
export function useStaffChatUnreadCount(): number {
  const isStaff = useIsStaff();
  const { data } = useQuery({
    queryKey: unreadCountKeys.all,
    queryFn: async () => (await getUnreadCounts()).data,
    enabled: isStaff,
  });
  return isStaff ? (data?.staffChatCount ?? 0) : 0;
}
