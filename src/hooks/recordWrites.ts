import type { QueryKey } from '@tanstack/react-query';

import { showToast } from '@/design/toast';
import { applyRecordWrite, type RecordWrite } from '@/domain/recordWrites';
import { i18n } from '@/i18n';
import { queryClient } from '@/query/queryClient';

/** Applies an acknowledged write to a cached list, without fetching the list again. */
export async function storeAcknowledgedWrite<Item extends { id: string }>(
  queryKey: QueryKey,
  write: RecordWrite<Item>,
): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  const isOutdated = state?.status !== 'success' || state.fetchStatus === 'fetching';
  // A request that started before the write would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Item[]>(queryKey, (items) => items && applyRecordWrite(items, write));
  if (isOutdated) void queryClient.invalidateQueries({ queryKey });
}

export function reportRefusedWrite(queryKey: QueryKey): void {
  showToast(i18n.t('diary:refusal.toast'), 'error');
  void queryClient.invalidateQueries({ queryKey });
}
