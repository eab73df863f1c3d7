import type { Page } from '@playwright/test';

import { expect, test, type TestUser } from './support/fixtures';

function createPost(author: TestUser, body: string) {
  return author.api.post('/posts', { board: 'community', body });
}

async function pressDialogButton(page: Page, dialogName: string, buttonName: string) {
  const dialog = page.getByRole('dialog', { name: dialogName });
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
}

test('acceptance check 10: three reports hide a post and queue it for staff', async ({
  createUser,
  openApp,
}) => {
  const post = await createPost(await createUser({ displayName: 'Seoyeon' }), 'Buy now');
  for (const reporter of [await createUser(), await createUser()]) {
    await reporter.api.post(`/posts/${post.id}/reports`, { reason: 'spam' });
  }
  const page = await openApp(await createUser(), '/community');

  await page.getByRole('tab', { name: 'Board' }).click();
  await page.getByRole('button', { name: "Options for Seoyeon's post" }).click();
  await pressDialogButton(page, "Seoyeon's post", 'Report');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('button', { name: 'Write the first post' })).toBeVisible();
  const staffPage = await openApp(await createUser({ role: 'staff' }), '/staff/reports');
  await expect(staffPage.getByText('Buy now')).toBeVisible();
  await expect(staffPage.getByText('Spam or advertising × 3')).toBeVisible();
  await staffPage.getByRole('button', { name: 'Restore' }).click();
  await expect(staffPage.getByText('Nothing to review')).toBeVisible();
});

test("a blocked user's posts and comments vanish", async ({ createUser, openApp }) => {
  const user = await createUser();
  const blockedUser = await createUser({ displayName: 'Seoyeon' });
  const post = await createPost(user, 'Any tips?');
  await createPost(blockedUser, 'Buy now');
  await blockedUser.api.post(`/posts/${post.id}/comments`, { body: 'Ask someone else' });
  const page = await openApp(user, '/community');
  await page.getByRole('tab', { name: 'Board' }).click();
  await expect(page.getByText('Buy now')).toBeVisible();
  await page.getByRole('button', { name: 'Any tips?' }).click();

  await page.getByRole('button', { name: "Options for Seoyeon's comment" }).click();
  await pressDialogButton(page, "Seoyeon's comment", 'Block Seoyeon');
  await pressDialogButton(page, 'Block Seoyeon?', 'Block');

  await expect(page.getByText('Be the first to comment.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Any tips?' })).toBeVisible();
  await expect(page.getByText('Buy now')).toBeHidden();
});

test('staff suspend an author, remove the post and lift the suspension', async ({
  createUser,
  openApp,
}) => {
  const author = await createUser({ displayName: 'Seoyeon' });
  const post = await createPost(author, 'Buy now');
  await (await createUser()).api.post(`/posts/${post.id}/reports`, { reason: 'spam' });
  const page = await openApp(await createUser({ role: 'staff' }), '/staff/reports');

  await page.getByRole('button', { name: 'Suspend' }).click();
  await pressDialogButton(page, 'Suspend Seoyeon?', 'Suspend');
  await page.getByRole('button', { name: 'Remove' }).click();
  await pressDialogButton(page, 'Delete this post?', 'Delete');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect(createPost(author, 'Buy two')).rejects.toThrow('posting_suspended');

  await page.getByRole('tab', { name: 'Suspended' }).click();
  await page.getByRole('button', { name: 'Lift, Seoyeon' }).click();
  await expect(page.getByText('Nobody is suspended.')).toBeVisible();
  expect(await createPost(author, 'Sorry')).toMatchObject({ body: 'Sorry' });
});
