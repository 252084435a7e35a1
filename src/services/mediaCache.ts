import { Directory, File, Paths } from 'expo-file-system';

/** Keeps infographics on the device. */
export interface MediaCache {
  /** Returns a local URI, or undefined when the file is not stored. */
  findFile(fileName: string): Promise<string | undefined>;
  /** Stores the file only once it is complete, and returns its local URI. */
  downloadFile(url: string, fileName: string, signal: AbortSignal): Promise<string>;
  deleteAllFiles(): Promise<void>;
}

/** Under the documents directory, because the system can evict the cache directory. */
function getMediaDirectory(): Directory {
  return new Directory(Paths.document, 'media');
}

export function createFileMediaCache(): MediaCache {
  return {
    async findFile(fileName) {
      const file = new File(getMediaDirectory(), fileName);
      return file.exists ? file.uri : undefined;
    },
    async downloadFile(url, fileName, signal) {
      const download = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
        idempotent: true,
        signal,
      });
      const directory = getMediaDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      await download.move(file, { overwrite: true });
      return file.uri;
    },
    async deleteAllFiles() {
      const directory = getMediaDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
