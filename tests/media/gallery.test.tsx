import { screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import type { MediaItem } from '@/network/generated';
import {
  buildUser,
  createErrorResponse,
  createPage,
  mockApi,
  pressButton,
  renderRoute,
} from '@/testing';
import { buildCareLog, buildMediaDog, buildMediaItem } from '@/testing/mediaBuilders';

const VIEWER_URL = '/media/media-1?dogId=bori';

function mockGallery(items: MediaItem[], careLogs: object[] = []) {
  mockApi('GET /dogs/bori', { ...buildMediaDog(), role: 'owner' });
  mockApi('GET /dogs/bori/media', createPage(items));
  mockApi('GET /dogs/bori/care-logs', createPage(careLogs));
}

test('an empty gallery says when photos appear', async () => {
  mockGallery([]);
  await renderRoute('/dogs/bori/gallery');

  expect(
    await screen.findByText('No photos yet — they appear when your dog is in care.'),
  ).toBeOnTheScreen();
});

test('a failed gallery request offers Retry', async () => {
  mockGallery([]);
  mockApi('GET /dogs/bori/media', createErrorResponse(500, 'internal_error'));
  await renderRoute('/dogs/bori/gallery');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("the gallery shows the day's report card", async () => {
  mockGallery([buildMediaItem()], [buildCareLog()]);
  await renderRoute('/dogs/bori/gallery');

  expect(await screen.findByText('From Teacher Hana · 08:40')).toBeOnTheScreen();
  expect(screen.getByText('Played fetch.')).toBeOnTheScreen();
});

test('tapping a video plays it', async () => {
  mockGallery([buildMediaItem({ kind: 'video', url: 'http://api.test/video.mp4' })]);
  await renderRoute('/dogs/bori/gallery');

  await pressButton('Video, Mon 1 Mar, 08:30');

  await waitFor(() => expect(useVideoPlayer).toHaveBeenCalledWith('http://api.test/video.mp4'));
});

test('saving without photo access offers the Settings', async () => {
  mockGallery([buildMediaItem()]);
  const mediaExporter = { saveToLibrary: async () => 'denied' as const, share: jest.fn() };
  const app = await renderRoute(VIEWER_URL, { adapters: { mediaExporter } });

  await pressButton('Save to my phone');
  await pressButton('Open Settings');

  await waitFor(() => expect(app.adapters.systemSettings.open).toHaveBeenCalled());
});

test('the viewer explains a deleted photo', async () => {
  mockGallery([]);
  await renderRoute(VIEWER_URL);

  expect(await screen.findByText("We can't find this")).toBeOnTheScreen();
});

test('staff delete a photo after a confirmation', async () => {
  mockGallery([buildMediaItem()]);
  mockApi('GET /media/media-1/dogs', { dogs: [buildMediaDog()] });
  const requests = mockApi('DELETE /media/media-1');
  await renderRoute(VIEWER_URL, { user: buildUser({ role: 'staff' }) });

  await pressButton('Delete');
  await screen.findByText('Delete this upload?');
  await pressButton('Delete');

  await waitFor(() => expect(requests).toHaveLength(1));
});
