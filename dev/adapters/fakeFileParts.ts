import type { FileParts } from '@/device/fileParts';

export const fakeFileParts: FileParts = {
  async create({ uri, name, type }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type });
  },
};
