import { useMemo } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/design/toast';
import { getErrorMessage } from '@/network/errorMessage';
import {
  enqueueWrite,
  writeQueueStore,
  type QueuedWrite,
  type RefusedWrite,
  type WriteDefinition,
} from '@/services/writeQueue';

/** Resolves to false, after showing the reason, if the write could not be stored on the phone. */
export async function submitWrite<Payload>(
  definition: WriteDefinition<Payload>,
  payload: Payload,
): Promise<boolean> {
  try {
    await enqueueWrite(definition, payload);
    return true;
  } catch (error) {
    showToast(getErrorMessage(error), 'error');
    return false;
  }
}

/** Returns the payloads of the unsent writes of one kind, oldest first. */
export function usePendingWrites<Payload>({ type }: WriteDefinition<Payload>): Payload[] {
  const pendingWrites = useStore(writeQueueStore, (state) => state.pendingWrites);
  return useMemo(
    () =>
      pendingWrites
        .filter((write): write is QueuedWrite<Payload> => write.type === type)
        .map((write) => write.payload),
    [pendingWrites, type],
  );
}

export function useRefusedWrites<Payload>({ type }: WriteDefinition<Payload>) {
  const refusedWrites = useStore(writeQueueStore, (state) => state.refusedWrites);
  return refusedWrites.filter((write): write is RefusedWrite<Payload> => write.type === type);
}

export function useIsWriteQueueLoaded(): boolean {
  return useStore(writeQueueStore, (state) => state.isLoaded);
}
