// Only the envelope is validated. The app validates a snapshot's rows when it restores them.
import { z } from 'zod';

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

const integerColumnSchema = z.int().min(0).max(2_147_483_647);

const snapshotSchema = z
  .looseObject({ formatVersion: integerColumnSchema })
  .meta({ id: 'Snapshot', description: 'Keys other than formatVersion are opaque and preserved.' });

export const backupUploadSchema = z
  .object({
    baseRevision: integerColumnSchema.meta({
      description: 'The stored revision that this snapshot is based on; 0 when none is stored.',
    }),
    snapshot: snapshotSchema,
  })
  .meta({ id: 'BackupUpload' });

const metadataShape = { revision: z.int().positive(), savedAt: z.iso.datetime() };

export const backupMetadataSchema = z.object(metadataShape).meta({ id: 'BackupMetadata' });

export const backupSchema = z
  .object({ ...metadataShape, snapshot: snapshotSchema })
  .meta({ id: 'Backup' });

export type BackupUpload = z.infer<typeof backupUploadSchema>;
export type BackupMetadata = z.infer<typeof backupMetadataSchema>;
export type Backup = z.infer<typeof backupSchema>;
