import { LIMITS } from '../constants/limits';
import { AppError } from './errors';

/** Throws an `AppError` with the code `tooManyPhotos` when a finding cannot hold `photoCount` photos. */
export function assertPhotoCountAllowed(photoCount: number): void {
  if (photoCount <= LIMITS.photosPerFinding) return;
  throw new AppError('tooManyPhotos', `photoCount ${photoCount} exceeds ${LIMITS.photosPerFinding}`, {
    userMessage: `A finding can have up to ${LIMITS.photosPerFinding} photos. Put the rest in a new finding.`,
  });
}

/** Throws an `AppError` with the code `voiceNoteExists`, so that a recording never replaces another. */
export function assertVoiceNoteAbsent(hasVoiceNote: boolean): void {
  if (!hasVoiceNote) return;
  throw new AppError('voiceNoteExists', 'The finding already has a voice note', {
    userMessage: 'This finding already has a voice note. Remove it to record another.',
  });
}
