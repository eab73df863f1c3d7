import type { UploadFileStore } from '@/device/uploadFileStore';

// Cache Storage keeps the copies across a reload, as the phone's disk does across a restart.
function openCache(): Promise<Cache> {
  return caches.open('uploads');
}

export const fakeUploadFileStore: UploadFileStore = {
  async save(name, sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${name}`, new Response(blob));
  },
  async getUri(name) {
    const response = await (await openCache()).match(`/${name}`);
    if (!response) throw new Error(`No stored upload has name ${name}`);
    return URL.createObjectURL(await response.blob());
  },
  async remove(name) {
    await (await openCache()).delete(`/${name}`);
  },
};
