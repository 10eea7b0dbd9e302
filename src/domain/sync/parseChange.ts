/** Load it with `await import`, to keep zod off the launch path. */
import { z } from 'zod/v3';

import { RECORD_FORMAT_VERSION } from '../recordFormat';
import { ENTITIES } from '../records';
import { countSchema, mediaPathSchema, validateRecord } from '../recordSchemas';
import type { MediaChange, RecordChange } from './changes';

export type ParsedChange =
  | { type: 'valid'; change: RecordChange | MediaChange }
  | { type: 'newerVersion' | 'damaged'; formatVersion: number };

const versionSchema = z.object({ formatVersion: countSchema });
const envelopeSchema = z.object({ entity: z.enum([...ENTITIES, 'media']), record: z.unknown() });

const cloudMediaSchema = z.object({
  path: mediaPathSchema,
  version: countSchema,
  // Confines downloads and deletions to a media directory.
  cloudId: z.nullable(z.string().regex(/^media-[\w-]+\/\w[\w.-]*$/)),
  size: countSchema,
});

function parseContent(content: unknown): RecordChange | MediaChange | null {
  const envelope = envelopeSchema.safeParse(content);
  if (!envelope.success) return null;
  const { entity, record } = envelope.data;
  if (entity === 'media') {
    const media = cloudMediaSchema.safeParse(record);
    return media.success ? { entity, record: media.data } : null;
  }
  const validation = validateRecord(entity, record);
  return validation.isValid ? { entity, record: validation.record } : null;
}

export function parseChange(content: unknown): ParsedChange {
  const formatVersion = versionSchema.safeParse(content).data?.formatVersion ?? 0;
  if (formatVersion > RECORD_FORMAT_VERSION) return { type: 'newerVersion', formatVersion };
  const change = formatVersion === 0 ? null : parseContent(content);
  return change === null ? { type: 'damaged', formatVersion } : { type: 'valid', change };
}
