import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, mockApi, pressButton, renderRoute } from '@/testing';
import { buildAuthor, buildComment, buildPost } from '@/testing/postBuilders';

const OWN_COMMENT = buildComment({ author: buildAuthor({ id: 'user-1', displayName: 'Jiwoo' }) });

async function openOwnCommentMenu() {
  mockApi('GET /posts/post-1', buildPost());
  mockApi('GET /posts/post-1/comments', createPage([OWN_COMMENT]));
  await renderRoute('/posts/post-1');
  await pressButton("Options for Jiwoo's comment");
}

test('an author edits their comment', async () => {
  const requests = mockApi('PATCH /comments/comment-1', OWN_COMMENT);
  await openOwnCommentMenu();

  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Comment'), 'Use lukewarm water.');
  await pressButton('Save');

  await waitFor(() => expect(requests[0]?.body).toEqual({ body: 'Use lukewarm water.' }));
});

test('an author deletes their comment after a confirmation', async () => {
  const requests = mockApi('DELETE /comments/comment-1');
  await openOwnCommentMenu();

  await pressButton('Delete');
  await screen.findByText('Delete this comment?');
  await pressButton('Delete');

  await waitFor(() => expect(requests).toHaveLength(1));
});
