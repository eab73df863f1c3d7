import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Meadow } from '@/network/generated';
import {
  createErrorResponse,
  mockApi,
  mockUnreachableServer,
  pressButton,
  renderRoute,
} from '@/testing';
import { buildDecoration, buildMeadow, buildMeadowDog } from '@/testing/meadowBuilders';

const OWNED_BALL = buildDecoration({ isOwned: true, position: { x: 0.5, y: 0.5 } });

async function renderMeadow(overrides: Partial<Meadow> = {}, url = '/meadow', now?: string) {
  mockApi('GET /meadow', buildMeadow(overrides));
  await renderRoute(url, { now });
  const scene = await screen.findByTestId('meadow-scene', { includeHiddenElements: true });
  fireEvent(scene, 'layout', { nativeEvent: { layout: { width: 390, height: 560 } } });
}

function findBalance(boneCount: number) {
  return screen.findByRole('button', { name: `${boneCount} bones, open history` });
}

test('a meal applies at once while the server is unreachable', async () => {
  await renderMeadow();
  mockUnreachableServer();

  await pressButton('Meal, 5 bones');

  expect(await findBalance(15)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Hunger' })).toHaveAccessibilityValue({ now: 80 });
});

test('a refused meal is rolled back with the reason', async () => {
  await renderMeadow();
  mockApi('POST /dogs/dog-1/care-actions', createErrorResponse(409, 'meter_full'));

  await pressButton('Meal, 5 bones');

  expect(await screen.findByText(/undone. Your dog already had plenty/)).toBeOnTheScreen();
  expect(await findBalance(20)).toBeOnTheScreen();
});

test('a care action carries the server time when the phone clock is wrong', async () => {
  await renderMeadow({}, '/meadow', '2031-01-01T00:00:00Z');
  const requests = mockApi('POST /dogs/dog-1/care-actions');

  await pressButton('Play, Free');

  await waitFor(() => expect(requests[0]?.body.performedAt).toMatch(/^2027-03-01T00:00/));
});

test('a cooldown counts down and re-enables its button', async () => {
  const walk = { id: 'action-1', action: 'walk', performedAt: '2027-02-28T23:00:20Z' } as const;
  await renderMeadow({ dogs: [buildMeadowDog({ latestCareActions: [walk] })] });
  expect(screen.getByRole('button', { name: /^Walk, in \d+ s$/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(25_000));

  expect(screen.getByRole('button', { name: 'Walk, Free' })).toBeEnabled();
});

test('a full meter disables the action that would add nothing', async () => {
  await renderMeadow({ dogs: [buildMeadowDog({ hunger: 100 })] });

  expect(screen.getByRole('button', { name: 'Meal, Full' })).toBeDisabled();
});

test('too few bones shows how to earn more', async () => {
  await renderMeadow({ boneBalance: 2 });

  await pressButton('Meal, 5 bones');

  expect(screen.getByText('You need 3 more bones')).toBeOnTheScreen();
  expect(screen.getByText('Stamp your attendance')).toBeOnTheScreen();
});

test('the dog answers a tap', async () => {
  await renderMeadow();

  await pressButton('Pet Bori');

  expect(screen.getByText('I love you!')).toBeOnTheScreen();
});

test('the link from onboarding creates a virtual dog with the chosen appearance', async () => {
  await renderMeadow({ dogs: [] }, '/meadow?virtual=1');
  const requests = mockApi('POST /meadow/virtual-dog');

  fireEvent.press(screen.getByRole('radio', { name: 'Grey' }));
  fireEvent.changeText(screen.getByLabelText('Name'), ' Kong ');
  await pressButton('Bring home');

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      name: 'Kong',
      appearance: { coat: 'gray', ears: 'drop' },
    }),
  );
});

test('the virtual dog is deleted after a confirmation', async () => {
  await renderMeadow({ dogs: [buildMeadowDog({ isVirtual: true })] });
  mockApi('DELETE /dogs/dog-1');
  await pressButton('Bori, switch dog');
  await pressButton('Change appearance');
  await pressButton('Delete this dog');
  mockApi('GET /meadow', buildMeadow({ dogs: [] }));

  await pressButton('Delete');

  expect(await screen.findByText('Bori was deleted')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /virtual dog/ })).toBeOnTheScreen();
});

test('a purchased decoration appears in the scene', async () => {
  await renderMeadow();
  mockUnreachableServer();

  for (const name of ['Decorate', 'Decoration shop', 'Ball, 10 bones', 'Buy for 10 bones']) {
    await pressButton(name);
  }

  expect(await screen.findByRole('button', { name: 'Ball' })).toBeOnTheScreen();
  expect(await findBalance(10)).toBeOnTheScreen();
});

test.each([
  ['Move left', { x: 0.42, y: 0.5 }],
  ['Put away', null],
])('%s sends the position %j', async (buttonName, expectedPosition) => {
  await renderMeadow({ decorations: [OWNED_BALL] });
  const requests = mockApi('PUT /meadow/decorations/ball-1/placement');

  await pressButton('Ball');
  await pressButton(buttonName);

  await waitFor(() => expect(requests[0]?.body).toEqual({ position: expectedPosition }));
});

test('a failed first load offers Retry', async () => {
  mockApi('GET /meadow', createErrorResponse(500, 'unknown'));

  await renderRoute('/meadow');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
