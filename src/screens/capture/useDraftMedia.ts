import { useStore } from 'zustand';

import { AppError, getUserMessage } from '../../domain/errors';
import { assertPhotoCountAllowed } from '../../domain/mediaLimits';
import type { DraftContent } from '../../hooks/useDraft';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useVoiceRecorder, type VoiceRecorder } from '../../hooks/useVoiceRecorder';
import type { CachedImage } from '../../platform/CachedImage';
import { addDraftPhoto, addDraftVoiceNote } from '../../services/capture/editDraft';
import { createMediaWrite, type MediaWrite } from '../../services/media/createMediaWrite';
import { storeAudioFile, storePhotoFile, type FinishedRecording } from '../../services/media/storeMediaFiles';

export interface DraftMedia {
  /** Includes photos that are still being written. */
  photoCount: number;
  hasVoiceNote: boolean;
  recorder: VoiceRecorder;
  /** Calls `getImage` unless the draft is at its photo limit. */
  addPhoto: (getImage: () => Promise<CachedImage>) => void;
}

/**
 * Adds photos and recordings to the draft. It queues each write synchronously, which a mutation would not, so
 * that a Save in the same event finds it in the queue.
 */
export function useDraftMedia(draft: DraftContent): DraftMedia {
  const context = useServiceContext();
  const { showToast } = useToast();
  const draftStore = useStores().draft;
  const pendingMedia = useStore(draftStore, (state) => state.pendingMedia);
  const { addMedia } = draftStore.getState();
  const photoCount = draft.photos.length + pendingMedia.filter(({ kind }) => kind === 'photo').length;

  function showError(error: unknown): void {
    if (!(error instanceof AppError)) context.logError(error);
    showToast({ message: getUserMessage(error, 'Couldn’t store that. Free up some space.'), tone: 'error' });
  }

  async function createPhotoWrite(getImage: () => Promise<CachedImage>): Promise<MediaWrite> {
    assertPhotoCountAllowed(photoCount + 1);
    const image = await getImage();
    return createMediaWrite(
      () => storePhotoFile(context, image),
      (photo) => addDraftPhoto(context, photo),
    );
  }

  async function createVoiceNoteWrite(result: Promise<FinishedRecording | null>): Promise<MediaWrite | null> {
    const recording = await result;
    if (recording === null) {
      showToast({ message: 'Hold the button while you talk, then let go.', tone: 'info' });
      return null;
    }
    return createMediaWrite(
      () => storeAudioFile(context, recording),
      (voiceNote) => addDraftVoiceNote(context, voiceNote),
    );
  }

  return {
    photoCount,
    hasVoiceNote: draft.voiceNote !== null || pendingMedia.some(({ kind }) => kind === 'voiceNote'),
    recorder: useVoiceRecorder(
      (result) => void addMedia('voiceNote', createVoiceNoteWrite(result)).catch(showError),
    ),
    addPhoto: (getImage) => void addMedia('photo', createPhotoWrite(getImage)).catch(showError),
  };
}
