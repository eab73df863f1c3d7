import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/device/AdapterContext';

const PERMISSION_KEY = ['notificationPermission'];

/** The status is read again on return to the foreground, as the user may change it in Settings. */
export function useNotificationAuthorization() {
  const { notificationPermission } = useAdapters();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notificationPermission.getStatus(),
    staleTime: 0,
  });

  async function request(): Promise<void> {
    queryClient.setQueryData(PERMISSION_KEY, await notificationPermission.request());
  }

  return { status, request };
}
