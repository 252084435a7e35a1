import { Router, type Request } from 'express';

import type { Dependencies } from '../dependencies.js';
import { parseInput } from '../http/validation.js';
import { getClientAddress } from '../rateLimit/clientAddress.js';
import { getItemByFileName, getItemByKey } from './catalog.js';
import { assertPackOwned } from './ownership.js';
import {
  fileParamsSchema,
  mediaParamsSchema,
  purchaseHeadersSchema,
  type PurchaseHeaders,
} from './schemas.js';
import { assertValidSignature, createSignedUrl } from './signedUrls.js';

export function createMediaRouter(dependencies: Dependencies): Router {
  const { mediaCatalog } = dependencies;
  const router = Router();

  router.get('/media/:mediaKey', async (request, response) => {
    const { mediaKey } = parseInput(mediaParamsSchema, request.params);
    const { fileName, productId } = getItemByKey(mediaCatalog, mediaKey);
    if (productId !== null) {
      await assertPackOwned(dependencies, {
        productId,
        headers: parsePurchaseHeaders(request),
        clientAddress: getClientAddress(request),
      });
    }
    response.json(createSignedUrl(dependencies, fileName));
  });

  router.get('/media/files/:fileName', (request, response) => {
    const { fileName } = parseInput(fileParamsSchema, request.params);
    assertValidSignature(dependencies, fileName, request.query);
    const { contentType } = getItemByFileName(mediaCatalog, fileName);
    response.sendFile(fileName, {
      root: mediaCatalog.directory,
      headers: { 'Content-Type': contentType, 'Cache-Control': 'private, no-store' },
    });
  });

  return router;
}

function parsePurchaseHeaders(request: Request): PurchaseHeaders {
  return parseInput(purchaseHeadersSchema, {
    'X-Purchase-Platform': request.get('X-Purchase-Platform'),
    'X-Purchase-Token': request.get('X-Purchase-Token'),
  });
}
