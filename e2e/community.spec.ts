import { createDog } from './support/factories';
import { expect, setOffline, test } from './support/fixtures';

test('a visitor post appears and is liked', async ({ api, createUser, openApp }) => {
  const guardian = await createUser();
  const dog = await createDog(guardian, { allowsVisitorPosts: true });
  await api.post('/dev/bookings', { dogId: dog.id, status: 'checked_in' });
  const staffPage = await openApp(await createUser({ role: 'staff' }), '/community');
  await staffPage.getByRole('button', { name: 'Post a visitor' }).click();
  await staffPage.getByRole('radio', { name: 'Bori' }).click();
  await staffPage.getByLabel('Caption').fill('Chased the ball all morning');
  await staffPage.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(
    staffPage.getByRole('button', { name: 'Chased the ball all morning' }),
  ).toBeVisible();

  const page = await openApp(guardian, '/community');
  await expect(page.getByText('Visitor', { exact: true })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Like, 0 likes' }).click();

  await expect(page.getByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked();
  await expect
    .poll(async () => (await guardian.api.get('/posts?board=friends')).items)
    .toMatchObject([{ body: 'Chased the ball all morning', likeCount: 1 }]);
});

test('a user without a dog writes, edits and deletes a post', async ({ createUser, openApp }) => {
  const body = '<b>First bath</b> tips? 🐶';
  const page = await openApp(await createUser(), '/community');
  const openMenu = () => page.getByRole('button', { name: "Options for Jiwoo's post" }).click();
  await page.getByRole('tab', { name: 'Board' }).click();
  await page.getByRole('button', { name: 'Write', exact: true }).click();
  await page.getByLabel('Your post').fill(body);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('heading', { name: '0 comments' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: body })).toBeVisible();

  await openMenu();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Your post').fill('Solved');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Solved' }).click();

  await openMenu();
  await page.getByRole('button', { name: 'Delete' }).click();
  const confirmation = page.getByRole('dialog', { name: 'Delete this post?' });
  await confirmation.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('button', { name: 'Write the first post' })).toBeVisible();
});

test('a post is found by search, and its author is notified of a comment', async ({
  createUser,
  openApp,
}) => {
  const author = await createUser({ displayName: 'Seoyeon' });
  await author.api.post('/posts', { board: 'community', body: '한강에서 산책을 했어요' });
  await author.api.post('/posts', { board: 'community', body: 'Which kibble?' });
  const page = await openApp(await createUser(), '/community');

  await page.getByRole('tab', { name: 'Board' }).click();
  await expect(page.getByText('Which kibble?')).toBeVisible();
  await page.getByLabel('Search the board').fill('산책');
  await expect(page.getByText('Which kibble?')).toBeHidden();
  await page.getByRole('button', { name: /한강에서/ }).click();
  await page.getByLabel('Write a comment').fill('좋네요');
  await page.getByRole('button', { name: 'Send comment' }).click();

  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await expect(page.getByLabel('Write a comment')).toBeEmpty();
  expect((await author.api.get('/notifications')).items).toMatchObject([{ type: 'comment_added' }]);
});

test('posting offline shows the Offline toast and keeps the draft', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/posts/new');
  await page.getByLabel('Your post').fill('Any tips for a first bath?');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Post', exact: true }).click();

  await expect(page.getByRole('alert').getByText('Offline')).toBeVisible();
  await expect(page.getByLabel('Your post')).toHaveValue('Any tips for a first bath?');
});
