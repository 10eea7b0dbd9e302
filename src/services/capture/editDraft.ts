import { getDraft, putDraft } from '../../db/queries/drafts';
import type { Draft, DraftVoiceNote } from '../../domain/draft';
import { AppError } from '../../domain/errors';
import { assertPhotoCountAllowed, assertVoiceNoteAbsent } from '../../domain/mediaLimits';
import type { AnnotatedPhoto, Shape } from '../../domain/records';
import { deleteUnreferencedMedia } from '../media/deleteUnreferencedMedia';
import type { ServiceContext } from '../ServiceContext';

/** Commits the changes that `getChanges` returns, and resolves to the draft as it was before. */
function updateDraft(context: ServiceContext, getChanges: (draft: Draft) => Partial<Draft>): Promise<Draft> {
  return context.database.write(async (connection) => {
    const draft = await getDraft(connection);
    await putDraft(connection, { ...draft, ...getChanges(draft) });
    return draft;
  });
}

export async function editDraft(
  context: ServiceContext,
  edit: Partial<Pick<Draft, 'text' | 'priority'>>,
): Promise<void> {
  await updateDraft(context, () => edit);
}

/** `photo` comes from `storePhotoFile`. */
export async function addDraftPhoto(context: ServiceContext, photo: AnnotatedPhoto): Promise<void> {
  await updateDraft(context, ({ photos }) => {
    assertPhotoCountAllowed(photos.length + 1);
    return { photos: [...photos, photo] };
  });
}

export async function setDraftPhotoShapes(
  context: ServiceContext,
  photoId: string,
  shapes: Shape[],
): Promise<void> {
  await updateDraft(context, ({ photos }) => {
    if (!photos.some(({ id }) => id === photoId)) {
      throw new AppError('recordDeleted', `The draft has no photo with id "${photoId}"`, {
        userMessage: 'This photo has been removed.',
      });
    }
    return { photos: photos.map((photo) => (photo.id === photoId ? { ...photo, shapes } : photo)) };
  });
}

export async function removeDraftPhoto(context: ServiceContext, photoId: string): Promise<void> {
  const previousDraft = await updateDraft(context, ({ photos }) => ({
    photos: photos.filter(({ id }) => id !== photoId),
  }));
  const removedPhoto = previousDraft.photos.find(({ id }) => id === photoId);
  if (removedPhoto !== undefined) await deleteUnreferencedMedia(context, [removedPhoto.filePath]);
}

/** `voiceNote` comes from `storeAudioFile`. */
export async function addDraftVoiceNote(context: ServiceContext, voiceNote: DraftVoiceNote): Promise<void> {
  await updateDraft(context, (draft) => {
    assertVoiceNoteAbsent(draft.voiceNote !== null);
    return { voiceNote };
  });
}

export async function removeDraftVoiceNote(context: ServiceContext): Promise<void> {
  const { voiceNote } = await updateDraft(context, () => ({ voiceNote: null }));
  if (voiceNote !== null) await deleteUnreferencedMedia(context, [voiceNote.filePath]);
}
