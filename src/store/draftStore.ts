import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '../domain/errors';
import type { Finding, Priority } from '../domain/records';
import { editDraft } from '../services/capture/editDraft';
import { saveDraft } from '../services/capture/saveDraft';
import type { MediaWrite } from '../services/media/createMediaWrite';
import type { ServiceContext } from '../services/ServiceContext';

/** A photo, an import or a recording that is not in the stored draft yet. */
export interface PendingMedia {
  id: number;
  kind: 'photo' | 'voiceNote';
  /** Set after a failed write, such as on a full disk. The media waits here for another attempt. */
  failedWrite: MediaWrite | null;
}

/**
 * What Capture holds ahead of the stored draft. Its writes run in the order of the user's taps, so Save includes
 * a picture that is still being written, and a picture taken after Save starts the next finding.
 */
export interface DraftState {
  /** The note on screen, or null until the user types, when the stored draft's text applies. */
  typedText: string | null;
  /** The priority on screen, or null when the stored draft's applies. */
  selectedPriority: Priority | null;
  pendingMedia: readonly PendingMedia[];
  setText: (context: ServiceContext, text: string) => Promise<void>;
  setPriority: (context: ServiceContext, priority: Priority) => Promise<void>;
  /** `capture` settles when the camera, the photo library or the recorder is done. Null means that there is nothing to keep. */
  addMedia: (kind: PendingMedia['kind'], capture: Promise<MediaWrite | null>) => Promise<void>;
  retryFailedMedia: () => Promise<void>;
  discardFailedMedia: () => void;
  /** Saves nothing, and rejects, when media that the user expects in the finding could not be stored. */
  saveFinding: (context: ServiceContext, selectedVisitId: string | undefined) => Promise<Finding | null>;
  waitUntilIdle: () => Promise<void>;
}

export function createDraftStore(): StoreApi<DraftState> {
  const mutex = new Mutex();
  const runningAdditions = new Set<Promise<void>>();
  let lastMediaId = 0;
  let queuedTextWrite: Promise<void> | null = null;

  return createStore<DraftState>((set, get) => {
    function removePendingMedia(id: number): void {
      set({ pendingMedia: get().pendingMedia.filter((media) => media.id !== id) });
    }

    async function runMediaWrite(id: number, write: MediaWrite): Promise<void> {
      try {
        await write();
      } catch (error) {
        // An `AppError` is a refusal, which another attempt would meet again.
        if (error instanceof AppError) removePendingMedia(id);
        else
          set({
            pendingMedia: get().pendingMedia.map((media) =>
              media.id === id ? { ...media, failedWrite: write } : media,
            ),
          });
        throw error;
      }
      removePendingMedia(id);
    }

    async function runFailedWrites(): Promise<void> {
      for (const { id, failedWrite } of get().pendingMedia) {
        if (failedWrite !== null) await runMediaWrite(id, failedWrite);
      }
    }

    async function writeTypedText(context: ServiceContext): Promise<void> {
      const { typedText } = get();
      if (typedText !== null) await editDraft(context, { text: typedText });
    }

    return {
      typedText: null,
      selectedPriority: null,
      pendingMedia: [],
      setText(context, text) {
        set({ typedText: text });
        // Keystrokes that arrive during a write share the next one.
        queuedTextWrite ??= mutex.runExclusive(() => {
          queuedTextWrite = null;
          return writeTypedText(context);
        });
        return queuedTextWrite;
      },
      async setPriority(context, priority) {
        set({ selectedPriority: priority });
        try {
          await mutex.runExclusive(() => editDraft(context, { priority }));
        } catch (error) {
          set({ selectedPriority: null });
          throw error;
        }
      },
      addMedia(kind, capture) {
        lastMediaId += 1;
        const id = lastMediaId;
        set({ pendingMedia: [...get().pendingMedia, { id, kind, failedWrite: null }] });
        const settledCapture = Promise.allSettled([capture]);
        const addition = mutex.runExclusive(async () => {
          const [result] = await settledCapture;
          if (result.status === 'fulfilled' && result.value !== null) return runMediaWrite(id, result.value);
          removePendingMedia(id);
          if (result.status === 'rejected') throw result.reason;
        });
        runningAdditions.add(addition);
        return addition.finally(() => runningAdditions.delete(addition));
      },
      retryFailedMedia: () => mutex.runExclusive(runFailedWrites),
      discardFailedMedia() {
        set({ pendingMedia: get().pendingMedia.filter(({ failedWrite }) => failedWrite === null) });
      },
      saveFinding(context, selectedVisitId) {
        const earlierAdditions = [...runningAdditions];
        return mutex.runExclusive(async () => {
          await Promise.all(earlierAdditions);
          await runFailedWrites();
          const savedText = get().typedText ?? '';
          await writeTypedText(context);
          const finding = await saveDraft(context, selectedVisitId);
          if (finding === null) return null;
          // Text that was typed during the commit starts the next note.
          const text = get().typedText ?? '';
          set({
            typedText: text.startsWith(savedText) ? text.slice(savedText.length) : text,
            selectedPriority: null,
          });
          return finding;
        });
      },
      waitUntilIdle: () => mutex.waitForUnlock(),
    };
  });
}
