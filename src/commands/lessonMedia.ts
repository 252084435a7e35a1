import type { Lesson } from '@/lib/learn/lessons';
import { findPack } from '@/lib/learn/packs';
import { runWithTimeout } from '@/services/runWithTimeout';

import type { Services } from './services';

async function requestSignedUrl({ api, billing }: Services, lesson: Lesson): Promise<string> {
  const pack = findPack(lesson.packId);
  const proof = pack && (await runWithTimeout(() => billing.getPurchaseProof(pack.productId)));
  const result = await api.getMediaUrl(lesson.mediaKey, proof);
  if (!result.isSuccess) {
    throw new Error(`getMediaUrl failed for mediaKey ${lesson.mediaKey} with code ${result.code}`);
  }
  return result.data;
}

async function loadInfographic(services: Services, lesson: Lesson): Promise<string> {
  const fileName = `${lesson.mediaKey}-v${lesson.contentVersion}.png`;
  const storedUri = await services.mediaCache.findFile(fileName);
  if (storedUri !== undefined) return storedUri;

  const url = await requestSignedUrl(services, lesson);
  return runWithTimeout((signal) => services.mediaCache.downloadFile(url, fileName, signal));
}

/**
 * Returns a video's expiring URL or an infographic's local URI. Rejects when the device is offline,
 * or a request times out or is refused.
 */
export function loadLessonMedia(services: Services, lesson: Lesson): Promise<string> {
  return lesson.kind === 'video'
    ? requestSignedUrl(services, lesson)
    : loadInfographic(services, lesson);
}
