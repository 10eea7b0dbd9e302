import type { Entity, RecordsByEntity } from '../records';

/** Announces that a media file is in the cloud, or with a null `cloudId` that it is not. */
export interface CloudMedia {
  path: string;
  /** One more than the version that it replaces. */
  version: number;
  cloudId: string | null;
  size: number;
}

export interface RecordChange {
  entity: Entity;
  record: RecordsByEntity[Entity];
}

export interface MediaChange {
  entity: 'media';
  record: CloudMedia;
}

/** What a log file holds. A deletion is a record with `deletedAt` set. */
export type Change = (RecordChange | MediaChange) & { formatVersion: number };

/** A change as read from the cloud, before validation. */
export interface RawChange {
  /** The log file and the index in it. */
  id: string;
  deviceId: string;
  content: unknown;
}
