// Android can kill the app while the camera is in front. The upload draft is stored for that time,
// and the next launch restores it together with the camera's result.
import { z } from 'zod';

import type { UploadDraft } from '@/domain/uploadDraft';

import { takePendingFiles, type PickedFile } from './mediaPicker';
import { StoredItem, type StorageFormat } from './storedItem';

type Draft = UploadDraft<PickedFile>;

export interface InterruptedCapture {
  draft: Draft;
  capturedFiles: PickedFile[];
}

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

/** Returns an interrupted capture and deletes it from storage. */
export async function takeInterruptedCapture(
  userId: string,
): Promise<InterruptedCapture | undefined> {
  const storedDraft = createStoredDraft(userId);
  const draft = await storedDraft.read();
  if (!draft) return undefined;
  const capturedFiles = await takePendingFiles().catch(() => []);
  // The picker returns its result only once, so a storage failure must not discard it.
  await storedDraft.remove().catch(() => undefined);
  return { draft, capturedFiles };
}
