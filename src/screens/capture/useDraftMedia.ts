import { useStore } from 'zustand';

import { assertPhotoCountAllowed } from '../../domain/mediaLimits';
import type { DraftContent } from '../../hooks/useDraft';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useVoiceRecorder, type VoiceRecorder } from '../../hooks/useVoiceRecorder';
import type { CachedImage } from '../../platform/CachedImage';
import { addDraftPhoto, addDraftVoiceNote } from '../../services/capture/editDraft';
import { combineMediaWrites, createMediaWrite, type MediaWrite } from '../../services/media/createMediaWrite';
import { storeAudioFile, storePhotoFile, type FinishedRecording } from '../../services/media/storeMediaFiles';
import { useQueuedWrite } from './useQueuedWrite';

export interface DraftMedia {
  /** Includes photos that are still being written. */
  photoCount: number;
  hasVoiceNote: boolean;
  recorder: VoiceRecorder;
  /** Calls `getImages` unless the draft is at its photo limit. A Save that follows waits for the images. */
  addPhotos: (getImages: () => Promise<CachedImage[]>) => void;
}

/** Adds photos and recordings to the draft. */
export function useDraftMedia(draft: DraftContent): DraftMedia {
  const context = useServiceContext();
  const { showToast } = useToast();
  const draftStore = useStores().draft;
  const pendingMedia = useStore(draftStore, (state) => state.pendingMedia);
  const { addMedia } = draftStore.getState();
  const photoCount = draft.photos.length + pendingMedia.filter(({ kind }) => kind === 'photo').length;
  const reportWrite = useQueuedWrite({ errorMessage: 'Couldn’t store that. Free up some space.' });

  async function createPhotosWrite(getImages: () => Promise<CachedImage[]>): Promise<MediaWrite> {
    assertPhotoCountAllowed(photoCount + 1);
    const writes = (await getImages()).map((image) =>
      createMediaWrite(
        () => storePhotoFile(context, image),
        (photo) => addDraftPhoto(context, photo),
      ),
    );
    return combineMediaWrites(writes);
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
    recorder: useVoiceRecorder((result) => reportWrite(addMedia('voiceNote', createVoiceNoteWrite(result)))),
    addPhotos: (getImages) => reportWrite(addMedia('photo', createPhotosWrite(getImages))),
  };
}
