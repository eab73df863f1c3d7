export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

export interface FileParts {
  /** Returns a value that `FormData.append` uploads as the contents of `file`. */
  create(file: LocalFile): Promise<Blob>;
}

export const fileParts: FileParts = {
  // React Native's FormData streams a `{uri, name, type}` object from disk; DOM typings lack it.
  create: async ({ uri, name, type }) => ({ uri, name, type }) as unknown as Blob,
};
