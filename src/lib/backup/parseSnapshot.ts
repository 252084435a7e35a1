import { z } from 'zod';

import * as schemas from './recordSchemas';
import { type Snapshot, SNAPSHOT_HEADER } from './snapshot';

type SnapshotError = 'wrongFormat' | 'newerVersion' | 'damaged';
export type ParsedSnapshot = { snapshot: Snapshot; error?: undefined } | { error: SnapshotError };

const envelopeSchema = z.looseObject({
  format: z.literal(SNAPSHOT_HEADER.format),
  formatVersion: z.int().positive(),
});

/** Throws at the first invalid record. An array schema would first collect an issue for each one. */
function parseRecords<Value>(schema: z.ZodType<Value>, records: unknown): Value[] {
  return z
    .array(z.unknown())
    .parse(records)
    .map((record) => schema.parse(record));
}

export function parseSnapshot(data: unknown): ParsedSnapshot {
  const envelope = envelopeSchema.safeParse(data).data;
  if (!envelope) return { error: 'wrongFormat' };
  if (envelope.formatVersion > SNAPSHOT_HEADER.formatVersion) return { error: 'newerVersion' };
  try {
    return {
      snapshot: {
        recipes: parseRecords(schemas.recipeSchema, envelope.recipes),
        notes: parseRecords(schemas.noteSchema, envelope.notes),
        bakes: parseRecords(schemas.bakeSchema, envelope.bakes),
        plans: parseRecords(schemas.planSchema, envelope.plans),
        starters: parseRecords(schemas.starterSchema, envelope.starters),
        starterLogs: parseRecords(schemas.starterLogSchema, envelope.starterLogs),
        productionSheets: parseRecords(schemas.productionSheetSchema, envelope.productionSheets),
        deletedRecords: parseRecords(schemas.deletedRecordSchema, envelope.deletedRecords),
      },
    };
  } catch {
    return { error: 'damaged' };
  }
}

export function parseSnapshotText(text: string): ParsedSnapshot {
  try {
    // trim() also removes the byte order mark that a Windows editor adds.
    return parseSnapshot(JSON.parse(text.trim()));
  } catch {
    return { error: text.includes(SNAPSHOT_HEADER.format) ? 'damaged' : 'wrongFormat' };
  }
}
