import type { AnnotatedPhoto, ListFieldValues, Priority, VoiceNote } from './records';

export type DraftVoiceNote = Pick<VoiceNote, 'id' | 'filePath' | 'durationSec' | 'levels'>;

/** The unsaved finding. It belongs to one phone and is stored at every change. */
export interface Draft {
  text: string;
  priority: Priority;
  photos: AnnotatedPhoto[];
  voiceNote: DraftVoiceNote | null;
}

/** Fields that apply to each following finding of the visit `visitId`. */
export interface PinnedFields {
  /** Null until Save creates the visit. */
  visitId: string | null;
  values: Partial<ListFieldValues>;
}

export const EMPTY_DRAFT: Draft = { text: '', priority: 'normal', photos: [], voiceNote: null };

export function isDraftEmpty(draft: Draft): boolean {
  return draft.photos.length === 0 && draft.voiceNote === null && draft.text.trim() === '';
}
