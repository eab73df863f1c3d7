import type { CareLog, DogSummary, MediaItem, UploadTarget } from '@/network/generated';

import { buildDogSummary } from './builders';

export function buildMediaDog(name = 'Bori'): DogSummary {
  return buildDogSummary({ id: name.toLowerCase(), name });
}

export function buildUploadTarget(name = 'Bori', isCheckedIn = true): UploadTarget {
  return { dog: buildMediaDog(name), isCheckedIn, todayMediaCount: 0 };
}

export function buildMediaItem(overrides: Partial<MediaItem> = {}): MediaItem {
  return {
    id: 'media-1',
    dogId: 'bori',
    bookingId: 'booking-1',
    uploaderId: 'staff-1',
    service: 'daycare',
    kind: 'photo',
    status: 'ready',
    url: 'http://api.test/files/1/display.jpg?signature=1',
    thumbnailUrl: 'http://api.test/files/1/thumbnail.webp?signature=1',
    thumbhash: 'HdcJFYJNPImvaJiKlYiGVsJAAh0V',
    width: 400,
    height: 300,
    durationSec: null,
    createdAt: '2027-02-28T23:30:00Z',
    ...overrides,
  };
}

export function buildCareLog(overrides: Partial<CareLog> = {}): CareLog {
  return {
    id: 'log-1',
    date: '2027-03-01',
    mood: 'great',
    meal: 'all',
    stool: 'normal',
    nap: 'one_hour',
    note: 'Played fetch.',
    authorName: 'Hana',
    updatedAt: '2027-02-28T23:40:00Z',
    ...overrides,
  };
}
