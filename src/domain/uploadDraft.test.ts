import { createDraft, getTagState, reduceDraft, type DraftAction } from './uploadDraft';

type Action = DraftAction<{ id: string }>;

const addFiles = (...ids: string[]): Action => ({
  type: 'addFiles',
  files: ids.map((id) => ({ id })),
});
const toggleFocus = (fileId: string): Action => ({ type: 'toggleFocus', fileId });
const toggleDog = (dogId: string): Action => ({ type: 'toggleDog', dogId });
const CLEAR_FOCUS: Action = { type: 'setFocus', fileIds: [] };

function applyActions(...actions: Action[]) {
  return actions.reduce(reduceDraft<{ id: string }>, createDraft<{ id: string }>());
}

function listTags(...actions: Action[]): string[][] {
  return applyActions(...actions).files.map(({ dogIds }) => dogIds);
}

test('without a focus, a dog is tagged on every file and on files picked later', () => {
  expect(listTags(addFiles('a'), toggleDog('bori'), addFiles('b'))).toEqual([['bori'], ['bori']]);
});

test('focusing a file after tagging starts a new group', () => {
  const tags = listTags(
    addFiles('a', 'b', 'c'),
    ...[toggleFocus('a'), toggleFocus('b'), toggleDog('bori')],
    ...[toggleFocus('c'), toggleDog('kong')],
  );

  expect(tags).toEqual([['bori'], ['bori'], ['kong']]);
});

test('a dog on some of the files is mixed', () => {
  const draft = applyActions(addFiles('a', 'b'), toggleFocus('a'), toggleDog('bori'), CLEAR_FOCUS);

  expect(getTagState(draft, 'bori')).toBe('mixed');
});

test('removing the focused files keeps the others', () => {
  const draft = applyActions(addFiles('a', 'b'), toggleFocus('a'), { type: 'removeFocused' });

  expect(draft.files.map(({ id }) => id)).toEqual(['b']);
});
