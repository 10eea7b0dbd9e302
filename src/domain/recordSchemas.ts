/**
 * Validates records from a backup or the cloud. Load it with `await import`, to keep zod off the launch path.
 * The app imports `zod/v3`: Metro cannot drop the locales and converters that version 4 brings with it.
 */
import { z } from 'zod/v3';

import { LIMITS } from '../constants/limits';
import { isMediaPath } from './mediaPaths';
import {
  LIST_KINDS,
  MANUAL_FIELDS,
  PRIORITIES,
  REINSPECTION_OUTCOMES,
  REPORT_FORMATS,
  REPORT_PROFILE_ID,
  REPORT_SECTIONS,
  SHAPE_TYPES,
  TRANSCRIPT_STATES,
  type Entity,
  type RecordsByEntity,
} from './records';
import { isBareTombstone } from './tombstones';

/** The app adds to what the user types, as in a re-inspection's name, and must never refuse its own record. */
const LENGTH_TOLERANCE = 2;
const MAX_DATE_MS = 8.64e15;

function createTextSchema(limit: number): z.ZodString {
  return z.string().max(limit * LENGTH_TOLERANCE);
}

const integerSchema = z.number().int().safe();
export const timeSchema = integerSchema.min(-MAX_DATE_MS).max(MAX_DATE_MS);
export const countSchema = integerSchema.min(0);
export const mediaPathSchema = z.string().refine(isMediaPath, 'Expected a media path');

/** A generated ID can become part of a file name. */
const generatedId = z.string().regex(/^\w[\w:-]{0,199}$/);
/** The ID of a list item or a template can contain its name. */
const namedId = z.string().min(1).max(1000);
const optionalTime = z.nullable(timeSchema);
const shortText = createTextSchema(LIMITS.shortTextLength);
const optionalNote = z.nullable(createTextSchema(LIMITS.noteLength));
const color = z.string().regex(/^#[0-9a-f]{6}$/i);
const pixelCount = countSchema.min(1);
const imageFile = z.object({ filePath: mediaPathSchema, width: pixelCount, height: pixelCount });
const mediaPathOrEmpty = z.union([mediaPathSchema, z.literal('')]);
const syncedFields = { id: generatedId, updatedAt: timeSchema, deletedAt: optionalTime };

const shape = z.object({
  type: z.enum(SHAPE_TYPES),
  points: z.array(z.number().finite()).refine((points) => points.length % 2 === 0, 'Expected x, y pairs'),
  color,
  strokeWidth: z.number().finite().min(0),
  text: z.optional(shortText),
});

const RECORD_SCHEMAS: { [Name in Entity]: z.ZodType<RecordsByEntity[Name]> } = {
  listItem: z.object({
    ...syncedFields,
    id: namedId,
    kind: z.enum(LIST_KINDS),
    name: createTextSchema(LIMITS.listItemNameLength),
    keywords: z.array(shortText).max(LIMITS.keywordsPerItem * LENGTH_TOLERANCE),
    color,
    order: integerSchema,
    isDone: z.boolean(),
  }),
  reportTemplate: z.object({
    ...syncedFields,
    id: namedId,
    name: shortText,
    sections: z.array(z.enum(REPORT_SECTIONS)),
    format: z.enum(REPORT_FORMATS),
  }),
  reportProfile: z.object({
    ...syncedFields,
    id: z.literal(REPORT_PROFILE_ID),
    companyName: z.nullable(shortText),
    inspectorName: z.nullable(shortText),
    contactLine: z.nullable(shortText),
    logo: z.nullable(imageFile),
    signature: z.nullable(imageFile),
  }),
  visit: z.object({
    ...syncedFields,
    name: createTextSchema(LIMITS.visitNameLength),
    site: z.nullable(shortText),
    clientName: z.nullable(shortText),
    summary: optionalNote,
    previousVisitId: z.nullable(generatedId),
    startedAt: timeSchema,
    closedAt: optionalTime,
    createdAt: timeSchema,
  }),
  finding: z.object({
    ...syncedFields,
    visitId: generatedId,
    sequenceNumber: countSchema,
    text: optionalNote,
    transcript: optionalNote,
    transcriptState: z.enum(TRANSCRIPT_STATES),
    transcriptAttemptCount: countSchema,
    areaId: z.nullable(namedId),
    statusId: z.nullable(namedId),
    ownerId: z.nullable(namedId),
    categoryId: z.nullable(namedId),
    manualFields: z.array(z.enum(MANUAL_FIELDS)),
    priority: z.enum(PRIORITIES),
    dueAt: optionalTime,
    reminderAt: optionalTime,
    snoozedUntil: optionalTime,
    needsReview: z.boolean(),
    reviewedAt: optionalTime,
    capturedAt: timeSchema,
  }),
  reinspectionResult: z.object({
    ...syncedFields,
    findingId: generatedId,
    visitId: generatedId,
    outcome: z.enum(REINSPECTION_OUTCOMES),
    previousStatusId: z.nullable(namedId),
    note: optionalNote,
    checkedAt: optionalTime,
  }),
  photo: z.object({
    ...syncedFields,
    findingId: generatedId,
    reinspectionResultId: z.nullable(generatedId),
    filePath: mediaPathOrEmpty,
    width: countSchema,
    height: countSchema,
    order: integerSchema,
    createdAt: timeSchema,
  }),
  annotation: z
    .object({ ...syncedFields, photoId: generatedId, shapes: z.array(shape) })
    .refine(({ id, photoId }) => id === photoId, 'Expected id to equal photoId'),
  voiceNote: z.object({
    ...syncedFields,
    findingId: generatedId,
    filePath: mediaPathOrEmpty,
    durationSec: z.number().finite().min(0),
    levels: z.array(z.number().finite()),
    createdAt: timeSchema,
  }),
};

export type RecordValidation<Name extends Entity> =
  { isValid: true; record: RecordsByEntity[Name] } | { isValid: false; message: string };

function hasEmptyRequiredField(record: RecordsByEntity[Entity]): boolean {
  if ('name' in record) return record.name === '';
  if ('width' in record && record.width * record.height === 0) return true;
  return 'filePath' in record && record.filePath === '';
}

/** Returns a copy of `value` without unknown fields, or a technical message that names the first fault. */
export function validateRecord<Name extends Entity>(entity: Name, value: unknown): RecordValidation<Name> {
  const result = RECORD_SCHEMAS[entity].safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    return { isValid: false, message: `Invalid ${entity} at "${issue?.path.join('.')}": ${issue?.code}` };
  }
  const record = result.data as RecordsByEntity[Name];
  if (hasEmptyRequiredField(record) && !isBareTombstone(entity, record)) {
    return { isValid: false, message: `Invalid ${entity} "${record.id}": a required field is empty` };
  }
  return { isValid: true, record };
}
