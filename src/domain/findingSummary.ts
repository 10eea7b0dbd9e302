import { formatDuration } from './formatQuantities';
import type { AnnotatedPhoto, Finding } from './records';

/** A finding with what a list row or a card shows of its visit and media. */
export interface FindingSummary extends Finding {
  visitName: string;
  visitSite: string | null;
  firstPhoto: AnnotatedPhoto | null;
  photoCount: number;
  voiceNoteSeconds: number | null;
}

type TitleSource = Pick<FindingSummary, 'text' | 'transcript' | 'photoCount' | 'voiceNoteSeconds'>;

const MAX_TITLE_LENGTH = 200;

/** Returns one line that names a finding: the start of its note or transcript, or else what it holds. */
export function getFindingTitle({ text, transcript, photoCount, voiceNoteSeconds }: TitleSource): string {
  const words = text ?? transcript;
  if (words !== null) {
    // The cut can split a surrogate pair, whose first half is dropped.
    const start = words.slice(0, MAX_TITLE_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
    return start.replace(/\s+/g, ' ') + (words.length > MAX_TITLE_LENGTH ? '…' : '');
  }
  if (voiceNoteSeconds !== null) return `Voice note, ${formatDuration(voiceNoteSeconds)}`;
  return photoCount > 1 ? `${photoCount} photos` : 'Photo';
}
