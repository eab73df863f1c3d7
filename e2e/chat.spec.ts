import type { Page } from '@playwright/test';

import { createDog } from './support/factories';
import { expect, test } from './support/fixtures';

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** Opens `path`, waits for the socket, and returns the list to which its frames are appended. */
async function openAndRecordFrames(page: Page, path: string): Promise<string[]> {
  const frames: string[] = [];
  page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) => frames.push(String(payload)));
    socket.on('framereceived', ({ payload }) => frames.push(String(payload)));
  });
  await page.goto(path);
  await expect.poll(() => frames.join()).toContain('40{"sid"');
  return frames;
}

test('acceptance check 12: a grooming message reaches the staff inbox and the reply reaches the user', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const staff = await createUser({ role: 'staff', displayName: 'Hana' });
  const guardianPage = await openApp(guardian);
  const staffPage = await openApp(staff);
  const guardianFrames = await openAndRecordFrames(guardianPage, '/chat');
  const staffFrames = await openAndRecordFrames(staffPage, '/staff/chats');

  await guardianPage.getByRole('radio', { name: 'Grooming' }).click();
  await sendMessage(guardianPage, 'Is <b>Friday</b> free? 🐶');
  await staffPage
    .getByRole('button', { name: /Jiwoo, 1 unread, Grooming, Is <b>Friday<\/b> free\? 🐶/ })
    .click();
  await expect(guardianPage.getByText('Read', { exact: true })).toBeVisible();
  await sendMessage(staffPage, 'Yes, at 14:00.');

  await expect(guardianPage.getByText('Yes, at 14:00.')).toBeVisible();
  await expect(guardianPage.getByText('Teacher Hana')).toBeVisible();
  expect(guardianFrames.join()).toMatch(/message:send.*message:new.*Yes, at 14:00/);
  expect(staffFrames.join()).toMatch(/thread:unread.*thread:read/);
  await expect
    .poll(() => api.listOutbox())
    .toContainEqual(
      expect.objectContaining({ recipient: guardian.id, text: 'Hana at Sallang: Yes, at 14:00.' }),
    );
});

test('replies sent while the socket is down appear once and in order', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const staff = await createUser({ role: 'staff' });
  const { threadId } = await guardian.api.post('/chat/messages', { text: 'Hello' });
  const page = await openApp(guardian, '/chat');
  let isSocketDown = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => (isSocketDown ? socket.close() : server.send(frame)));
  });
  await page.goto('/chat');
  await expect(page.getByText('Hello', { exact: true })).toBeVisible();

  await staff.api.post('/chat/messages', { threadId, text: 'Reply one' });
  await staff.api.post('/chat/messages', { threadId, text: 'Reply two' });
  expect((await guardian.api.get('/me/unread-counts')).chatCount).toBe(2);
  isSocketDown = false;

  await expect(page.getByText(/^Reply/)).toHaveCount(2);
  const getOffset = async (text: string) => (await page.getByText(text).boundingBox())!.y;
  await expect
    .poll(async () => (await getOffset('Reply one')) < (await getOffset('Reply two')))
    .toBe(true);
});

test('a photo is sent with its text', async ({ createUser, openApp }) => {
  const guardian = await createUser();
  const page = await openApp(guardian, '/chat');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /library/i })
    .click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();

  await sendMessage(page, 'This cut, please.');

  await expect(page.getByRole('button', { name: 'Open photo' })).toBeInViewport();
  await expect
    .poll(async () => (await guardian.api.get('/chat/messages')).items)
    .toMatchObject([{ text: 'This cut, please.' }, { image: { key: expect.any(String) } }]);
});

test('sending offline shows the toast and keeps the draft', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/chat');
  await expect(page.getByText('How can we help?')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/No connection/).last()).toBeVisible();

  await sendMessage(page, 'Hello');

  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Hello');
});

test('a booking from the link is attached to the next message', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const dog = await createDog(guardian);
  const booking = await api.post('/dev/bookings', { dogId: dog.id });
  const page = await openApp(guardian, `/chat?bookingId=${booking.id}`);

  await sendMessage(page, 'I need to cancel.');
  await page.getByRole('button', { name: /Daycare · Bori/ }).click();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('the history opens at the newest message and loads older pages on scroll', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  for (let index = 1; index <= 70; index += 1) {
    await guardian.api.post('/chat/messages', { text: `Message ${index}.` });
  }
  const page = await openApp(guardian, '/chat');
  await expect(page.getByText('Message 70.')).toBeInViewport();

  await guardian.api.post('/chat/messages', { text: 'Message 71.' });
  await expect(page.getByText('Message 71.')).toBeInViewport();
  await page.getByText('Message 70.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(page.getByText('Message 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a confirmed booking appears in the open inbox and opens from it', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const staff = await createUser({ role: 'staff' });
  const dog = await createDog(guardian);
  const booking = await api.post('/dev/bookings', { dogId: dog.id, status: 'requested' });
  const page = await openApp(guardian, '/notifications');
  await expect(page.getByText('No news yet')).toBeVisible();

  await staff.api.post(`/bookings/${booking.id}/confirm`);
  await page.getByRole('button', { name: /Bori's booking is confirmed/ }).click();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});
