import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildUser,
  createErrorResponse,
  createPage,
  mockApi,
  pressButton,
  renderRoute,
} from '@/testing';
import { buildAuthor, buildComment, buildPost } from '@/testing/postBuilders';

async function renderPost(post = buildPost()) {
  mockApi('GET /posts/post-1', post);
  mockApi('GET /posts/post-1/comments', createPage([buildComment()]));
  await renderRoute('/posts/post-1');
  await screen.findByText('Use warm water.');
}

test("Today's Friends groups posts by the day in Seoul", async () => {
  const posts = [
    buildPost({ id: '1', board: 'friends', createdAt: '2027-02-28T15:00:00Z' }),
    buildPost({ id: '2', board: 'friends', createdAt: '2027-02-28T14:59:00Z' }),
  ];
  mockApi('GET /posts', createPage(posts));

  await renderRoute('/community');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('a like shows at once and is rolled back when it fails', async () => {
  let sendResponse: (response: Response) => void = () => undefined;
  const response = new Promise<Response>((resolve) => (sendResponse = resolve));
  mockApi('PUT /posts/post-1/like', () => response);
  await renderPost();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Like, 2 likes' }));
  expect(await screen.findByRole('checkbox', { name: 'Like, 3 likes' })).toBeChecked();
  sendResponse(createErrorResponse(503, 'service_unavailable'));

  expect(await screen.findByRole('checkbox', { name: 'Like, 2 likes' })).not.toBeChecked();
});

test('a failed comment keeps its draft', async () => {
  mockApi('POST /posts/post-1/comments', createErrorResponse(403, 'posting_suspended'));
  await renderPost();

  fireEvent.changeText(screen.getByLabelText('Write a comment'), 'Thank you!');
  await pressButton('Send comment');

  expect(await screen.findByText(/You can't post or comment for now/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Thank you!')).toBeOnTheScreen();
});

test('an over-long post is refused with the limit named', async () => {
  await renderRoute('/posts/new');

  fireEvent.changeText(await screen.findByLabelText('Your post'), 'a'.repeat(2001));
  await pressButton('Post');

  expect(await screen.findByText(/Use 2,?000 characters or fewer/)).toBeOnTheScreen();
});

test('editing a post sends the new text', async () => {
  const post = buildPost({ author: buildAuthor({ id: 'user-1' }) });
  mockApi('GET /posts/post-1', post);
  const requests = mockApi('PATCH /posts/post-1', post);
  await renderRoute('/posts/post-1/edit');

  fireEvent.changeText(await screen.findByDisplayValue(post.body), 'Solved!');
  await pressButton('Save');

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ body: 'Solved!', imageKeys: [] }));
});

test('a hidden or deleted post explains itself and offers a way back', async () => {
  mockApi('GET /posts/post-1', createErrorResponse(404, 'not_found'));

  await renderRoute('/posts/post-1');

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});

test("a user without a dog is offered to add one for Today's Friends", async () => {
  mockApi('GET /dogs', createPage([]));

  await renderRoute('/posts/new?board=friends');

  expect(await screen.findByRole('button', { name: 'Add my dog' })).toBeOnTheScreen();
});

test('a visitor post requires a dog', async () => {
  const appearance = { coat: 'white', ears: 'drop' };
  const dogs = ['Bori', 'Mochi'].map((name) => ({ id: name, name, appearance }));
  mockApi('GET /staff/visitor-dogs', createPage(dogs));
  await renderRoute('/staff/visitor-post', { user: buildUser({ role: 'staff' }) });

  fireEvent.changeText(await screen.findByLabelText('Caption'), 'Playing ball');
  await pressButton('Post');

  expect(await screen.findByText('Choose a dog.')).toBeOnTheScreen();
});
