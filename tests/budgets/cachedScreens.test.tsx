import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/query/queryClient';
import { useSessionStore } from '@/stores/sessionStore';
import { createPage, mockApi, renderRoute } from '@/testing';
import { buildDiaryEntry, buildDog } from '@/testing/diaryBuilders';
import { buildHome } from '@/testing/homeBuilders';
import { buildMeadow } from '@/testing/meadowBuilders';

const PERSISTENCE_DELAY_MS = 3_000;

function waitForPersistence() {
  return act(() => jest.advanceTimersByTimeAsync(PERSISTENCE_DELAY_MS));
}

/** Keeps only what a killed app keeps: AsyncStorage and the stored session. */
async function killApp(app: Awaited<ReturnType<typeof renderRoute>>) {
  await waitForPersistence();
  app.unmount();
  await waitForPersistence();
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
}

beforeEach(() => {
  mockApi('GET /home', buildHome());
  mockApi('GET /dogs', createPage([buildDog()]));
  mockApi('GET /dogs/dog-1/diary-entries', createPage([buildDiaryEntry({ memo: 'After a bath' })]));
  mockApi('GET /meadow', buildMeadow());
});

// The persister's throttle outlives a test: its timer must run out, and the dates must increase.
afterEach(waitForPersistence);

test.each([
  ['/', /No photos yet/, '2027-03-01', '2027-03-02'],
  ['/diary?section=weight', /After a bath/, '2027-03-03', '2027-03-04'],
  ['/meadow', 'Meal', '2027-03-05', '2027-03-06'],
])(
  '%s renders from the stored cache while no request is answered',
  async (url, expectedText, firstLaunchDate, secondLaunchDate) => {
    const app = await renderRoute(url, { now: firstLaunchDate });
    await screen.findByText(expectedText);
    await killApp(app);
    mockApi('GET /*', () => new Promise(() => {}));

    const { tokenStorage } = app.adapters;
    await renderRoute(url, { user: null, adapters: { tokenStorage }, now: secondLaunchDate });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
