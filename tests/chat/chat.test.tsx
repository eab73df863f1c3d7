import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { ChatMessageResponse } from '@/network/generated';
import { buildUser, createErrorResponse, createPage, mockApi, renderRoute } from '@/testing';
import { buildChatMessage, buildChatReply, buildChatThread } from '@/testing/chatBuilders';
import { getFakeSocket } from '@/testing/fakeSocket';

/** `messages` is oldest first. The returned object is the server's state. */
function mockChat(messages: ChatMessageResponse[] = [buildChatMessage()]) {
  const server = { messages, thread: buildChatThread({ lastSequence: messages.length }) };
  mockApi('GET /chat/thread', () => ({ thread: server.thread }));
  mockApi('GET /chat/messages', () => createPage([...server.messages].reverse()));
  return server;
}

async function openChat(url = '/chat') {
  await renderRoute(url);
  await screen.findByText('Is Friday free?');
  return getFakeSocket();
}

/** FlashList recycles its rows, so their order is in their offsets and not in the element tree. */
function getRowOffset(text: string): number {
  let element = screen.getByText(text);
  while (StyleSheet.flatten(element.props.style)?.top === undefined) element = element.parent!;
  return StyleSheet.flatten(element.props.style).top;
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function pressButtonSync(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('sending during IME composition emits one message and empties the field', async () => {
  const server = mockChat();
  const socket = await openChat();
  socket.acknowledge = (_name, { id, text }) => {
    server.messages.push(buildChatMessage({ id, text, sequence: 2 }));
    return { data: server.messages[1] };
  };
  act(() => socket.accept());

  ['ㅊ', '초', '촠', '초코'].forEach(typeText);
  pressButtonSync('Send');
  pressButtonSync('Send');

  await waitFor(() => expect(socket.emittedEvents).toHaveLength(1));
  expect(socket.emittedEvents[0].payload).toMatchObject({ text: '초코', topic: 'grooming' });
  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  expect(screen.getAllByText('초코')).toHaveLength(1);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('replies sent while the socket was down appear once and in order', async () => {
  const server = mockChat();
  const socket = await openChat();
  server.messages.push(buildChatReply(2, 'Reply one'), buildChatReply(3, 'Reply two'));

  act(() => socket.accept());
  act(() => socket.receive('message:new', server.messages[2]));

  await screen.findByText('Reply one');
  expect(screen.getAllByText(/^Reply/)).toHaveLength(2);
  expect(getRowOffset('Reply one')).toBeLessThan(getRowOffset('Reply two'));
});

test('a failed message is retried with the same id', async () => {
  mockChat();
  const requests = mockApi('POST /chat/messages', createErrorResponse(503, 'service_unavailable'));
  await openChat();
  typeText('Hello');
  pressButtonSync('Send');
  await screen.findByText('Not sent');

  pressButtonSync('Retry');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body).toEqual(requests[0].body);
});

test('editing a failed message returns its text to the field', async () => {
  mockChat();
  mockApi('POST /chat/messages', createErrorResponse(429, 'rate_limited'));
  await openChat();
  typeText('Hello');
  pressButtonSync('Send');
  await screen.findByText('Not sent');

  pressButtonSync('Edit');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('editing a failed message keeps its booking attached', async () => {
  mockChat();
  const requests = mockApi('POST /chat/messages', createErrorResponse(429, 'rate_limited'));
  await openChat('/chat?bookingId=booking-1');
  typeText('Hello');
  pressButtonSync('Send');
  await screen.findByText('Not sent');

  pressButtonSync('Edit');
  pressButtonSync('Send');

  await waitFor(() => expect(requests[1].body).toMatchObject({ bookingId: 'booking-1' }));
});

test('a message in flight when the app was killed is shown as not sent', async () => {
  mockChat();
  const pendingMessages = [{ id: 'pending-1', text: 'Hello', image: null, status: 'sending' }];
  const data = { draftByThread: {}, pendingMessages };
  await AsyncStorage.setItem('chatOutbox:user-1', JSON.stringify({ version: 1, data }));

  await openChat();

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
});

test('sending while offline shows the toast and keeps the draft', async () => {
  mockChat();
  await openChat();
  typeText('Hello');

  act(() => onlineManager.setOnline(false));
  pressButtonSync('Send');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('over-long text names the limit and cannot be sent', async () => {
  mockChat();
  await openChat();

  typeText('a'.repeat(2001));

  expect(screen.getByText('Use 2000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('opening the chat marks the displayed replies as read', async () => {
  const server = mockChat([buildChatMessage(), buildChatReply(2, 'Yes')]);
  server.thread.unreadUser = 1;
  const requests = mockApi('POST /chat/read');

  await openChat();

  await waitFor(() => expect(requests[0].body).toEqual({ sequence: 2 }));
});

test('a refused token is refreshed before the socket connects again', async () => {
  mockChat();
  mockApi('POST /auth/refresh', { accessToken: 'new-token', refreshToken: 'new-refresh-token' });
  const socket = await openChat();
  const sendAuth = jest.fn();

  socket.disconnect().receive('connect_error', { data: { status: 401 } });

  await waitFor(() => expect(socket.connectCount).toBe(2));
  socket.options.auth(sendAuth);
  expect(sendAuth).toHaveBeenCalledWith({ token: 'new-token' });
});

describe('as staff', () => {
  const user = buildUser({ id: 'staff-1', role: 'staff' });

  test('the inbox filters by topic', async () => {
    mockApi('GET /staff/chat-threads', ({ query }) =>
      createPage(query.topic ? [] : [buildChatThread({ unreadStaff: 2 })]),
    );
    await renderRoute('/staff/chats', { user });
    await screen.findByRole('button', { name: /Jiwoo, Bori, 2 unread, Grooming/ });

    fireEvent.press(screen.getByRole('radio', { name: 'Hotel' }));

    expect(await screen.findByText('No chats on this topic.')).toBeOnTheScreen();
  });

  test("a reply names the customer's thread", async () => {
    mockChat();
    const requests = mockApi('POST /chat/messages', buildChatReply(2, 'Yes'));
    await renderRoute('/staff/chats/thread-1', { user });
    await screen.findByText('Is Friday free?');

    typeText('Yes');
    pressButtonSync('Send');

    await waitFor(() => expect(requests[0].body).toMatchObject({ threadId: 'thread-1' }));
  });

  test('a deleted thread offers a way back and no composer', async () => {
    await renderRoute('/staff/chats/thread-9', { user });

    await screen.findByRole('button', { name: 'Go back' });

    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
