import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

export interface RemoteFile {
  url: string;
  /** The file name, with the extension that identifies its type. */
  name: string;
}

export interface MediaExporter {
  saveToLibrary(file: RemoteFile): Promise<'saved' | 'denied'>;
  share(file: RemoteFile): Promise<void>;
}

function downloadToCache({ url, name }: RemoteFile): Promise<File> {
  return File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true });
}

export const mediaExporter: MediaExporter = {
  async saveToLibrary(file) {
    const isWriteOnly = true;
    const permission = await requestPermissionsAsync(isWriteOnly, []);
    if (!permission.granted) return 'denied';
    await Asset.create((await downloadToCache(file)).uri);
    return 'saved';
  },
  async share(file) {
    await shareAsync((await downloadToCache(file)).uri);
  },
};
