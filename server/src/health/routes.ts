import { sql } from 'drizzle-orm';
import { Router, type Response } from 'express';

import type { Database } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { Health } from './schemas.js';

export function createHealthRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/health', async (_request, response: Response<Health>) => {
    await pingDatabase(database);
    response.json({ status: 'ok' });
  });

  return router;
}

async function pingDatabase(database: Database): Promise<void> {
  try {
    await database.execute(sql`SELECT 1`);
  } catch (error) {
    throw new ApiError('database_unavailable', 'PostgreSQL is unreachable', { cause: error });
  }
}
