import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { showToast } from '@/design/toast';
import { applyMeadowWrite, type MeadowWrite } from '@/domain/meadowWrites';
import { i18n } from '@/i18n';
import { getErrorMessage } from '@/network/errorMessage';
import * as api from '@/network/generated';
import type { IdempotencyHeaders } from '@/network/idempotency';
import { persistentQueryOptions } from '@/query/persistence';
import { queryClient } from '@/query/queryClient';
import type { WriteDefinition } from '@/services/writeQueue';

import { dogKeys } from './dogs';
import { homeKeys } from './home';
import { rewardKeys } from './rewards';
import { submitWrite, usePendingWrites } from './writeQueue';

export const meadowKeys = { all: ['meadow'] as const };

export interface MeadowState extends api.Meadow {
  /** The server's clock minus the phone's, so that a wrong phone clock changes no meter. */
  clockOffsetMs: number;
}

async function fetchMeadow(): Promise<MeadowState> {
  const { data } = await api.getMeadow();
  return { ...data, clockOffsetMs: Date.parse(data.serverTime) - Date.now() };
}

export function getServerTime({ clockOffsetMs }: MeadowState): string {
  return new Date(Date.now() + clockOffsetMs).toISOString();
}

function sendMeadowWrite(write: MeadowWrite, headers: IdempotencyHeaders): Promise<unknown> {
  switch (write.kind) {
    case 'care': {
      const body = { id: write.id, action: write.action, performedAt: write.performedAt };
      return api.performCareAction({ path: { dog_id: write.dogId }, body, headers });
    }
    case 'createDog': {
      const body = {
        id: write.dogId,
        name: write.name,
        appearance: write.appearance,
        createdAt: write.createdAt,
      };
      return api.createVirtualDog({ body, headers });
    }
    case 'updateDog': {
      const body = { name: write.name, appearance: write.appearance };
      return api.updateMeadowDog({ path: { dog_id: write.dogId }, body, headers });
    }
    case 'purchase':
    case 'place': {
      const send = write.kind === 'purchase' ? api.purchaseDecoration : api.placeDecoration;
      const path = { decoration_id: write.decorationId };
      return send({ path, body: { position: write.position }, headers });
    }
  }
}

/** Other queries whose data a write changes. */
const AFFECTED_QUERY_KEYS = {
  care: [homeKeys.all, rewardKeys.all],
  purchase: [homeKeys.all, rewardKeys.all],
  createDog: [homeKeys.all],
  updateDog: [homeKeys.all, dogKeys.all],
  place: [],
};

export const meadowWrite: WriteDefinition<MeadowWrite> = {
  type: 'meadow',
  send: sendMeadowWrite,
  async onAcknowledged(_result, write) {
    // A response that is in flight may predate the write.
    await queryClient.cancelQueries({ queryKey: meadowKeys.all });
    queryClient.setQueryData<MeadowState>(
      meadowKeys.all,
      (meadow) => meadow && applyMeadowWrite(meadow, write),
    );
    for (const queryKey of [meadowKeys.all, ...AFFECTED_QUERY_KEYS[write.kind]]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  },
  onRefused(error) {
    showToast(i18n.t('meadow:undone', { reason: getErrorMessage(error) }), 'error');
    void queryClient.invalidateQueries({ queryKey: meadowKeys.all });
  },
};

export function submitMeadowWrite(write: MeadowWrite): Promise<boolean> {
  return submitWrite(meadowWrite, write);
}

/** The server's meadow with the queued writes applied. Refetched whenever its screen is shown. */
export function useMeadow() {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: meadowKeys.all,
    queryFn: fetchMeadow,
    ...persistentQueryOptions,
  });
  const pendingWrites = usePendingWrites(meadowWrite);
  const meadow = useMemo(
    () => data && pendingWrites.reduce<MeadowState>(applyMeadowWrite, data),
    [data, pendingWrites],
  );
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return { data: meadow, error, isFetching, refetch };
}
