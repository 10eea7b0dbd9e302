/** Validates records from a backup or the cloud. Load it with `await import`, to keep zod off the launch path. */
import * as z from 'zod/mini';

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

function createTextSchema(limit: number): z.ZodMiniString<string> {
  return z.string().check(z.maxLength(limit * LENGTH_TOLERANCE));
}

export const timeSchema = z.int().check(z.gte(-MAX_DATE_MS), z.lte(MAX_DATE_MS));
export const countSchema = z.int().check(z.gte(0));
export const mediaPathSchema = z.string().check(z.refine(isMediaPath, 'Expected a media path'));

/** A generated ID can become part of a file name. */
const generatedId = z.string().check(z.regex(/^\w[\w:-]{0,199}$/));
/** The ID of a list item or a template can contain its name. */
const namedId = z.string().check(z.minLength(1), z.maxLength(1000));
const optionalTime = z.nullable(timeSchema);
const shortText = createTextSchema(LIMITS.shortTextLength);
const optionalNote = z.nullable(createTextSchema(LIMITS.noteLength));
const color = z.string().check(z.regex(/^#[0-9a-f]{6}$/i));
const pixelCount = z.int().check(z.gte(1));
const imageFile = z.object({ filePath: mediaPathSchema, width: pixelCount, height: pixelCount });
const mediaPathOrEmpty = z.union([mediaPathSchema, z.literal('')]);
const syncedFields = { id: generatedId, updatedAt: timeSchema, deletedAt: optionalTime };

const shape = z.object({
  type: z.enum(SHAPE_TYPES),
  points: z.array(z.number()).check(z.refine((points) => points.length % 2 === 0, 'Expected x, y pairs')),
  color,
  strokeWidth: z.number().check(z.gte(0)),
  text: z.optional(shortText),
});

const RECORD_SCHEMAS: { [Name in Entity]: z.ZodMiniType<RecordsByEntity[Name]> } = {
  listItem: z.object({
    ...syncedFields,
    id: namedId,
    kind: z.enum(LIST_KINDS),
    name: createTextSchema(LIMITS.listItemNameLength),
    keywords: z.array(shortText).check(z.maxLength(LIMITS.keywordsPerItem * LENGTH_TOLERANCE)),
    color,
    order: z.int(),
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
    order: z.int(),
    createdAt: timeSchema,
  }),
  annotation: z
    .object({ ...syncedFields, photoId: generatedId, shapes: z.array(shape) })
    .check(z.refine(({ id, photoId }) => id === photoId, 'Expected id to equal photoId')),
  voiceNote: z.object({
    ...syncedFields,
    findingId: generatedId,
    filePath: mediaPathOrEmpty,
    durationSec: z.number().check(z.gte(0)),
    levels: z.array(z.number()),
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
  const result = z.safeParse(RECORD_SCHEMAS[entity], value);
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
