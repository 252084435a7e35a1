import type { MediaCache } from '@/services/mediaCache';

const CACHE_NAME = 'dev.media';

export function createBrowserMediaCache(): MediaCache {
  return {
    async findFile(fileName) {
      const response = await (await caches.open(CACHE_NAME)).match(`/${fileName}`);
      return response && URL.createObjectURL(await response.blob());
    },
    async downloadFile(url, fileName, signal) {
      const response = await fetch(url, { signal });
      if (!response.ok) {
        throw new Error(`Download of ${fileName} returned status ${response.status}`);
      }
      const blob = await response.blob();
      await (await caches.open(CACHE_NAME)).put(`/${fileName}`, new Response(blob));
      return URL.createObjectURL(blob);
    },
    async deleteAllFiles() {
      await caches.delete(CACHE_NAME);
    },
  };
}
