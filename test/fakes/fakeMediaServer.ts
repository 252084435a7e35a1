// GET /media/{mediaKey} of server/openapi.json, in memory. Playwright covers the real server.
import manifest from '../../server/media/manifest.json';
import { replyWithError } from './fakeAccountServer';

/** Returns a mock `fetch` that accepts the purchase tokens of the billing stand-in. */
export function createMediaFetch() {
  let signatureCount = 0;
  return jest.fn(async (request) => {
    const { fileName, productId } = manifest[request.url.split('/').at(-1)];
    if (productId && request.headers.get('X-Purchase-Token') !== `dev-purchase:${productId}`) {
      return replyWithError(403, 'pack_not_owned');
    }
    signatureCount += 1;
    return new Response(
      JSON.stringify({ url: `/media/files/${fileName}?signature=${signatureCount}` }),
    );
  });
}
