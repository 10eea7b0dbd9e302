import type { Finding, Priority, Shape } from '../../src/domain/records';
import { addDraftPhoto, addDraftVoiceNote, editDraft } from '../../src/services/capture/editDraft';
import { saveDraft } from '../../src/services/capture/saveDraft';
import { storeAudioFile, storePhotoFile } from '../../src/services/media/storeMediaFiles';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { generateJpeg } from './generateJpeg';

export interface PhotoContent {
  /** A JPEG of the given size is generated when this is absent. */
  bytes?: Uint8Array;
  /** Upright size in pixels. */
  width?: number;
  height?: number;
  shapes?: Shape[];
}

export interface DraftContent {
  text?: string;
  priority?: Priority;
  /** The photos, or how many to generate. */
  photos?: PhotoContent[] | number;
  voiceNoteSeconds?: number;
}

/** Returns the URI of a new file, as a camera or recorder does. */
export async function writeSourceFile(
  context: ServiceContext,
  content: Uint8Array | string,
): Promise<string> {
  const path = `temporary/${context.createId()}`;
  await context.fileStore.writeFile(path, content);
  return context.fileStore.getUri(path);
}

/** Adds content to the stored draft through the services that Capture uses. */
export async function fillDraft(
  context: ServiceContext,
  { text = '', priority = 'normal', photos = [], voiceNoteSeconds }: DraftContent,
): Promise<void> {
  await editDraft(context, { text, priority });
  const photoContents =
    typeof photos === 'number' ? Array.from({ length: photos }, (): PhotoContent => ({})) : photos;
  for (const { bytes, width = 160, height = 120, shapes = [] } of photoContents) {
    const uri = await writeSourceFile(context, bytes ?? (await generateJpeg({ width, height })));
    await addDraftPhoto(context, { ...(await storePhotoFile(context, { uri, width, height })), shapes });
  }
  if (voiceNoteSeconds !== undefined) {
    const uri = await writeSourceFile(context, `audio ${context.createId()}`);
    const recording = { uri, durationSec: voiceNoteSeconds, levels: [0.2, 0.8, 0.5, 0.3] };
    await addDraftVoiceNote(context, await storeAudioFile(context, recording));
  }
}

/** Saves a finding to `visitId`, or else to the active or a new visit. It counts against the free captures. */
export async function captureFinding(
  context: ServiceContext,
  { visitId, ...content }: DraftContent & { visitId?: string },
): Promise<Finding> {
  await fillDraft(context, content);
  const finding = await saveDraft(context, visitId);
  if (finding === null) throw new Error('captureFinding needs text, photos or voiceNoteSeconds');
  return finding;
}
