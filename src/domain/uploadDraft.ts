/** The files that a teacher has picked but not sent, and the dogs tagged on each. */
export interface UploadDraft<File> {
  files: (File & { dogIds: string[] })[];
  /** The dogs tagged on the whole selection, which files picked later also get. */
  sharedDogIds: string[];
  /** The files that tagging applies to. When empty, it applies to all. */
  focusedIds: string[];
  /** Once the focused files are tagged, focusing another file starts a new group. */
  isFocusTagged: boolean;
}

export type DraftAction<File> =
  | { type: 'addFiles'; files: File[] }
  | { type: 'toggleFocus'; fileId: string }
  | { type: 'setFocus'; fileIds: string[] }
  | { type: 'toggleDog'; dogId: string }
  | { type: 'removeFocused' }
  | { type: 'restore'; draft: UploadDraft<File> }
  | { type: 'clear' };

type Identified = { id: string };

export function createDraft<File>(sharedDogIds: string[] = []): UploadDraft<File> {
  return { files: [], sharedDogIds, focusedIds: [], isFocusTagged: false };
}

export function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  const otherIds = ids.filter((item) => item !== id);
  return isMember ? [...otherIds, id] : otherIds;
}

function isInScope(draft: UploadDraft<Identified>, file: Identified): boolean {
  return draft.focusedIds.length === 0 || draft.focusedIds.includes(file.id);
}

/** Whether `dogId` is tagged on all, some (`mixed`) or none of the files in scope. */
export function getTagState(draft: UploadDraft<Identified>, dogId: string): boolean | 'mixed' {
  const files = draft.files.filter((file) => isInScope(draft, file));
  if (files.length === 0) return draft.sharedDogIds.includes(dogId);
  const taggedCount = files.filter(({ dogIds }) => dogIds.includes(dogId)).length;
  return taggedCount > 0 && (taggedCount === files.length || 'mixed');
}

function toggleDog<File extends Identified>(draft: UploadDraft<File>, dogId: string) {
  const isTagged = getTagState(draft, dogId) !== true;
  const hasFocus = draft.focusedIds.length > 0;
  return {
    ...draft,
    files: draft.files.map((file) =>
      isInScope(draft, file)
        ? { ...file, dogIds: setMembership(file.dogIds, dogId, isTagged) }
        : file,
    ),
    sharedDogIds: hasFocus
      ? draft.sharedDogIds
      : setMembership(draft.sharedDogIds, dogId, isTagged),
    isFocusTagged: hasFocus,
  };
}

export function reduceDraft<File extends Identified>(
  draft: UploadDraft<File>,
  action: DraftAction<File>,
): UploadDraft<File> {
  switch (action.type) {
    case 'addFiles': {
      const addedFiles = action.files.map((file) => ({ ...file, dogIds: draft.sharedDogIds }));
      return { ...draft, files: [...draft.files, ...addedFiles] };
    }
    case 'toggleFocus': {
      const isFocused = draft.focusedIds.includes(action.fileId);
      const keptIds = draft.isFocusTagged && !isFocused ? [] : draft.focusedIds;
      const focusedIds = setMembership(keptIds, action.fileId, !isFocused);
      return { ...draft, focusedIds, isFocusTagged: false };
    }
    case 'setFocus':
      return { ...draft, focusedIds: action.fileIds, isFocusTagged: false };
    case 'toggleDog':
      return toggleDog(draft, action.dogId);
    case 'removeFocused': {
      const files = draft.files.filter(({ id }) => !draft.focusedIds.includes(id));
      return { ...createDraft(draft.sharedDogIds), files };
    }
    case 'restore':
      return action.draft;
    case 'clear':
      return createDraft();
  }
}
