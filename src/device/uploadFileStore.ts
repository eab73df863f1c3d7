import { Directory, File, Paths } from 'expo-file-system';

/**
 * Durable copies of files that await upload; the system may delete the picker's own files.
 * Copies are addressed by name, because the iOS container path changes with each app update.
 */
export interface UploadFileStore {
  save(name: string, sourceUri: string): Promise<void>;
  getUri(name: string): Promise<string>;
  remove(name: string): Promise<void>;
}

const DIRECTORY_NAME = 'uploads';

function getFile(name: string): File {
  return new File(Paths.document, DIRECTORY_NAME, name);
}

export const uploadFileStore: UploadFileStore = {
  async save(name, sourceUri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).copy(getFile(name), { overwrite: true });
  },
  async getUri(name) {
    const file = getFile(name);
    if (!file.exists) throw new Error(`No stored upload has name ${name}`);
    return file.uri;
  },
  async remove(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
};
