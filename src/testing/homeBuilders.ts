import type { HomeResponse } from '@/network/generated';

import { buildDog } from './diaryBuilders';
import { buildStampCard } from './rewardBuilders';

export function buildHome(overrides: Partial<HomeResponse> = {}): HomeResponse {
  const dogs = overrides.dogs ?? [buildDog()];
  return {
    dogs,
    stampCard: buildStampCard(),
    announcement: null,
    media: { dogs: dogs.map(({ id, name }) => ({ id, name, careService: null })), items: [] },
    upcomingBookings: [],
    diaryEntries: [],
    unreadCounts: { notificationCount: 0, chatCount: 0, staffChatCount: 0 },
    ...overrides,
  };
}
