import { findLesson } from '@/lib/learn/lessons';
import { createMediaFetch } from '@test/fakes/fakeMediaServer';
import { createTestServices } from '@test/testServices';

import { loadLessonMedia } from './lessonMedia';

const FREE_VIDEO = findLesson('coil-fold');
const PACK_VIDEO = findLesson('stretch-pizza');
const INFOGRAPHIC = findLesson('poke-test');

let fetch;
let services;

beforeEach(() => {
  fetch = createMediaFetch();
  services = createTestServices({ fetch });
});

it('requests a new URL for each view of a video', async () => {
  await loadLessonMedia(services, FREE_VIDEO);
  expect(await loadLessonMedia(services, FREE_VIDEO)).toContain('coil-fold.mp4?signature=2');
});

it('loads free media when the store is unreachable', async () => {
  services.billing.updateState({ isReachable: false });
  expect(await loadLessonMedia(services, FREE_VIDEO)).toContain('coil-fold.mp4');
});

it('sends the proof of purchase for pack media', async () => {
  services.billing.updateState({ ownedProductIds: ['pack_artisan_pizza'] });
  expect(await loadLessonMedia(services, PACK_VIDEO)).toContain('stretch-pizza.mp4');
});

it('rejects when the server refuses', async () => {
  await expect(loadLessonMedia(services, PACK_VIDEO)).rejects.toThrow('pack_not_owned');
});

it('loads an infographic without a request after the first view', async () => {
  const uri = await loadLessonMedia(services, INFOGRAPHIC);
  expect(await loadLessonMedia(services, INFOGRAPHIC)).toBe(uri);
  expect(fetch).toHaveBeenCalledTimes(1);
});

it('downloads an infographic again when its contentVersion changes', async () => {
  await loadLessonMedia(services, INFOGRAPHIC);
  await loadLessonMedia(services, { ...INFOGRAPHIC, contentVersion: 99 });
  expect(fetch).toHaveBeenCalledTimes(2);
});

it('aborts a download after 10 seconds', async () => {
  const downloadFile = jest.spyOn(services.mediaCache, 'downloadFile');
  downloadFile.mockReturnValue(new Promise(() => {}));

  await Promise.all([
    expect(loadLessonMedia(services, INFOGRAPHIC)).rejects.toThrow('10000 ms'),
    jest.advanceTimersByTimeAsync(10_000),
  ]);

  const [, , signal] = downloadFile.mock.lastCall;
  expect(signal.aborted).toBe(true);
});
