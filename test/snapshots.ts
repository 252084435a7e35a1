import { readSnapshot } from '@/db/repositories/snapshot';
import { COLLECTION_NAMES } from '@/lib/backup/snapshot';

export function buildSnapshot(overrides = {}) {
  return {
    ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])),
    deletedRecords: [],
    ...overrides,
  };
}

export async function readRecipeNames(services) {
  const { recipes } = await services.database.read(readSnapshot);
  return recipes.map(({ name }) => name).sort();
}
