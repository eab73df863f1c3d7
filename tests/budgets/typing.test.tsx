import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser, createPage, mockApi, renderRoute } from '@/testing';
import { buildChatMessage, buildChatThread } from '@/testing/chatBuilders';
import { buildComment, buildPost } from '@/testing/postBuilders';
import { buildCustomer } from '@/testing/staffBuilders';

const KEYSTROKE_VALUES = ['ㅊ', '초', '촠', '초코'];

/** Counts the keystrokes after which the row's text has new props, which only a render gives it. */
async function countRowRenders(fieldLabel: string, rowText: string): Promise<number> {
  await screen.findByText(rowText);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  let renderCount = 0;
  for (const value of KEYSTROKE_VALUES) {
    const previousProps = screen.getByText(rowText).props;
    await act(async () => fireEvent.changeText(screen.getByLabelText(fieldLabel), value));
    if (screen.getByText(rowText).props !== previousProps) renderCount += 1;
  }
  return renderCount;
}

test('typing a chat message renders no message', async () => {
  mockApi('GET /chat/thread', { thread: buildChatThread() });
  mockApi('GET /chat/messages', createPage([buildChatMessage()]));

  await renderRoute('/chat');

  expect(await countRowRenders('Message', 'Is Friday free?')).toBe(0);
});

test('typing a comment renders no comment', async () => {
  mockApi('GET /posts/post-1', buildPost());
  mockApi('GET /posts/post-1/comments', createPage([buildComment()]));

  await renderRoute('/posts/post-1');

  expect(await countRowRenders('Write a comment', 'Use warm water.')).toBe(0);
});

test('typing a board search renders no post', async () => {
  mockApi('GET /posts', createPage([buildPost()]));
  await renderRoute('/community');

  fireEvent.press(await screen.findByRole('tab', { name: 'Board' }));

  expect(await countRowRenders('Search the board', 'Any tips for a first bath?')).toBe(0);
});

test('typing a customer search renders no customer', async () => {
  mockApi('GET /staff/customers', createPage([buildCustomer()]));

  await renderRoute('/staff/customers', { user: buildUser({ role: 'staff' }) });

  expect(await countRowRenders('Guardian, dog or last digits', 'Bori · 010-2000-7788')).toBe(0);
});
