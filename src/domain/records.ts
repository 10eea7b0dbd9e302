/**
 * The synced entities. Every time is a UTC instant in epoch milliseconds, and every file path is relative
 * to the document directory.
 */

export interface SyncedRecord {
  id: string;
  updatedAt: number;
  deletedAt: number | null;
}

export interface Visit extends SyncedRecord {
  name: string;
  site: string | null;
  clientName: string | null;
  summary: string | null;
  /** The visit that this one re-inspects. */
  previousVisitId: string | null;
  startedAt: number;
  closedAt: number | null;
  createdAt: number;
}

export const LIST_KINDS = ['area', 'status', 'owner', 'category'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const LIST_FIELDS = ['areaId', 'statusId', 'ownerId', 'categoryId'] as const;
export type ListField = (typeof LIST_FIELDS)[number];
export type ListFieldValues = Record<ListField, string | null>;

export function getListField(kind: ListKind): ListField {
  return `${kind}Id`;
}

export const MANUAL_FIELDS = [...LIST_FIELDS, 'transcript'] as const;
export type ManualField = (typeof MANUAL_FIELDS)[number];

export const PRIORITIES = ['normal', 'critical'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const TRANSCRIPT_STATES = ['none', 'pending', 'done', 'failed'] as const;
export type TranscriptState = (typeof TRANSCRIPT_STATES)[number];

export interface Finding extends SyncedRecord, ListFieldValues {
  visitId: string;
  sequenceNumber: number;
  text: string | null;
  transcript: string | null;
  transcriptState: TranscriptState;
  transcriptAttemptCount: number;
  /** Fields that the user set. Matching and transcription never overwrite them. */
  manualFields: ManualField[];
  priority: Priority;
  /** The last millisecond of the local due day. */
  dueAt: number | null;
  reminderAt: number | null;
  /** Daily Review skips the finding before this time. */
  snoozedUntil: number | null;
  needsReview: boolean;
  reviewedAt: number | null;
  capturedAt: number;
}

export interface Photo extends SyncedRecord {
  findingId: string;
  /** Null for a photo of the finding as first captured. */
  reinspectionResultId: string | null;
  filePath: string;
  /** Upright size in pixels, after EXIF orientation. */
  width: number;
  height: number;
  order: number;
  createdAt: number;
}

export const SHAPE_TYPES = ['circle', 'arrow', 'path', 'label'] as const;
export type ShapeType = (typeof SHAPE_TYPES)[number];

export interface Shape {
  type: ShapeType;
  /** Flat x, y pairs, as fractions of the upright photo's width and height. */
  points: number[];
  color: string;
  /** Fraction of the upright photo's long edge. */
  strokeWidth: number;
  text?: string;
}

/** `id` equals `photoId`, so two phones that mark up one photo write the same record. */
export interface Annotation extends SyncedRecord {
  photoId: string;
  shapes: Shape[];
}

export interface VoiceNote extends SyncedRecord {
  findingId: string;
  filePath: string;
  durationSec: number;
  /** Input levels from 0 to 1, evenly spaced over the recording, for the player's waveform. */
  levels: number[];
  createdAt: number;
}

export interface ListItem extends SyncedRecord {
  kind: ListKind;
  name: string;
  keywords: string[];
  color: string;
  order: number;
  /** Always false unless `kind` is `status`. */
  isDone: boolean;
}

export const REPORT_SECTIONS = ['critical', 'open', 'completed', 'followUp'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const REPORT_FORMATS = ['pdf', 'docx', 'csv'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export interface ReportTemplate extends SyncedRecord {
  name: string;
  sections: ReportSection[];
  format: ReportFormat;
}

export const REINSPECTION_OUTCOMES = ['pending', 'fixed', 'notFixed'] as const;
export type ReinspectionOutcome = (typeof REINSPECTION_OUTCOMES)[number];

export interface ReinspectionResult extends SyncedRecord {
  findingId: string;
  visitId: string;
  outcome: ReinspectionOutcome;
  /** The finding's status before a `fixed` outcome replaced it. */
  previousStatusId: string | null;
  note: string | null;
  checkedAt: number | null;
}

export interface ImageFile {
  filePath: string;
  width: number;
  height: number;
}

/** A singleton: every phone uses this ID. */
export const REPORT_PROFILE_ID = 'profile';

export interface ReportProfile extends SyncedRecord {
  companyName: string | null;
  inspectorName: string | null;
  contactLine: string | null;
  logo: ImageFile | null;
  signature: ImageFile | null;
}

/** Maps each entity name to its record type. Parents come before their children. */
export interface RecordsByEntity {
  listItem: ListItem;
  reportTemplate: ReportTemplate;
  reportProfile: ReportProfile;
  visit: Visit;
  finding: Finding;
  reinspectionResult: ReinspectionResult;
  photo: Photo;
  annotation: Annotation;
  voiceNote: VoiceNote;
}

export type Entity = keyof RecordsByEntity;

/** Every entity, parents before their children. */
export const ENTITIES = [
  'listItem',
  'reportTemplate',
  'reportProfile',
  'visit',
  'finding',
  'reinspectionResult',
  'photo',
  'annotation',
  'voiceNote',
] as const satisfies readonly Entity[];

/** Everything that is needed to draw a saved or draft photo with its markup. */
export interface AnnotatedPhoto extends ImageFile {
  id: string;
  shapes: Shape[];
}
