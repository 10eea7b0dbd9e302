import { z } from 'zod/v3';

import { RECORD_FORMAT_VERSION } from '../recordFormat';
import { ENTITIES, type Entity } from '../records';
import { countSchema, mediaPathSchema, timeSchema } from '../recordSchemas';
import { createTooNewError, createUnreadableError } from './errors';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type BackupFile,
  type BackupSettings,
  type Manifest,
} from './format';

const versionNumber = countSchema.min(1);
const digestFields = { size: countSchema, md5: z.string().regex(/^[0-9a-f]{32}$/) };

/** An object with exactly one key for each entity. */
function createEntityMapSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Record<Entity, Value>> {
  const shape = Object.fromEntries(ENTITIES.map((entity) => [entity, valueSchema]));
  return z.strictObject(shape as Record<Entity, z.ZodType<Value>>) as z.ZodType<Record<Entity, Value>>;
}

/** The fields that every version of the manifest keeps. */
const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: versionNumber,
  recordVersion: versionNumber,
});

const manifestSchema = headerSchema.extend({
  createdAt: timeSchema,
  recordCounts: createEntityMapSchema(countSchema),
  dump: z.object(digestFields),
  files: z.array(z.unknown()),
  missingFiles: z.array(mediaPathSchema),
});

const fileSchema = z.object({ path: mediaPathSchema, ...digestFields });

const dumpSchema = z.object({
  settings: z.object({
    captureCount: countSchema,
    dailyReviewTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  }),
  records: createEntityMapSchema(z.array(z.unknown())),
});

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, label: string): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw createUnreadableError(`Invalid ${label}`, result.error);
  return result.data;
}

/** Leaves the elements of `files` to `parseBackupFile`, so that the caller can yield between them. */
export function parseManifestOutline(value: unknown): Omit<Manifest, 'files'> & { files: unknown[] } {
  const { version, recordVersion } = parseValue(headerSchema, value, 'manifest header');
  if (version > BACKUP_FORMAT_VERSION || recordVersion > RECORD_FORMAT_VERSION) {
    throw createTooNewError(`Unsupported version ${version} or recordVersion ${recordVersion}`);
  }
  return parseValue(manifestSchema, value, 'manifest');
}

export function parseBackupFile(value: unknown): BackupFile {
  return parseValue(fileSchema, value, 'manifest file');
}

/** Leaves each record to `validateRecord`, so that the caller can yield between them. */
export function parseDumpOutline(value: unknown): {
  settings: BackupSettings;
  records: Record<Entity, unknown[]>;
} {
  return parseValue(dumpSchema, value, 'dump');
}
