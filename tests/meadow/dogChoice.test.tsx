import { screen, waitFor } from '@testing-library/react-native';

import { mockApi, pressButton, renderRoute } from '@/testing';
import { buildMeadow } from '@/testing/meadowBuilders';

beforeEach(() => void mockApi('GET /meadow', buildMeadow({ dogs: [] })));

test('a user without a dog can choose to add their dog', async () => {
  const app = await renderRoute('/meadow');

  await pressButton(/Add my dog/);

  await waitFor(() => expect(app.getPathname()).toBe('/dogs/new'));
});

test('a user without a dog can choose a virtual dog', async () => {
  await renderRoute('/meadow');

  await pressButton(/Play with a virtual dog/);

  expect(await screen.findByRole('button', { name: 'Bring home' })).toBeOnTheScreen();
});
