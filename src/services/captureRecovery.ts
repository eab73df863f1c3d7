// Android can kill the app while the camera is in front. The upload draft is stored for that time,
// and the next launch restores it together with the camera's result.
import { z } from 'zod';

import { reduceDraft, type UploadDraft } from '@/domain/uploadDraft';

import { takePendingFiles, type PickedFile } from './mediaPicker';
import { StoredItem, type StorageFormat } from './storedItem';

type Draft = UploadDraft<PickedFile>;

const STORAGE_FORMAT: StorageFormat = {
  version: 1,
  schema: z.object({
    files: z.array(z.object({ uri: z.string(), dogIds: z.array(z.string()) })),
    sharedDogIds: z.array(z.string()),
    focusedIds: z.array(z.string()),
  }),
};

function createStoredDraft(userId: string): StoredItem<Draft> {
  return new StoredItem(`uploadDraft:${userId}`, STORAGE_FORMAT);
}

/** Keeps `draft` stored while `capture` runs. A storage failure does not prevent the capture. */
export async function runRecoverableCapture(
  userId: string,
  draft: Draft,
  capture: () => Promise<PickedFile[]>,
): Promise<PickedFile[]> {
  const storedDraft = createStoredDraft(userId);
  await storedDraft.write(draft).catch(() => undefined);
  try {
    return await capture();
  } finally {
    await storedDraft.remove().catch(() => undefined);
  }
}

export async function hasInterruptedCapture(userId: string): Promise<boolean> {
  return (await createStoredDraft(userId).read()) !== undefined;
}

/** Returns the draft of an interrupted capture, with the captured file added. It does so once. */
export async function takeInterruptedDraft(userId: string): Promise<Draft | undefined> {
  const storedDraft = createStoredDraft(userId);
  const draft = await storedDraft.read();
  if (!draft) return undefined;
  const files = await takePendingFiles().catch(() => []);
  await storedDraft.remove();
  return reduceDraft(draft, { type: 'addFiles', files });
}
