import { screen } from '@testing-library/react-native';

import { createPage, mockApi, renderRoute } from '@/testing';
import { buildChatMessage, buildChatThread } from '@/testing/chatBuilders';
import { buildDog } from '@/testing/diaryBuilders';
import { buildMediaItem } from '@/testing/mediaBuilders';

// In Jest the viewport is 900 points high and each row is 100.
const MAX_ROW_COUNT = 20;
const PHOTOS_PER_ROW = 3;
const NUMBERS = Array.from({ length: 5000 }, (_, index) => 5000 - index);

test('a gallery of 5,000 photos mounts only the rows near the viewport', async () => {
  const photos = NUMBERS.map((number) => buildMediaItem({ id: `media-${number}` }));
  mockApi('GET /dogs/dog-1', buildDog());
  mockApi('GET /dogs/dog-1/care-logs', createPage([]));
  mockApi('GET /dogs/dog-1/media', createPage(photos));

  await renderRoute('/dogs/dog-1/gallery');

  const tiles = await screen.findAllByRole('button', { name: /^Photo, / });
  expect(tiles.length).toBeLessThanOrEqual(MAX_ROW_COUNT * PHOTOS_PER_ROW);
});

test('a chat of 5,000 messages mounts only the rows near the viewport', async () => {
  const messages = NUMBERS.map((sequence) => buildChatMessage({ sequence }));
  mockApi('GET /chat/thread', { thread: buildChatThread({ lastSequence: messages.length }) });
  mockApi('GET /chat/messages', createPage(messages));

  await renderRoute('/chat');

  const bubbles = await screen.findAllByText('Is Friday free?');
  expect(bubbles.length).toBeLessThanOrEqual(MAX_ROW_COUNT);
});
