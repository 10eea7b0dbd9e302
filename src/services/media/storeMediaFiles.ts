/** Each file gets a unique name, and is stored before the row that names it. */
import { DIRECTORIES } from '../../constants/directories';
import type { DraftVoiceNote } from '../../domain/draft';
import type { AnnotatedPhoto } from '../../domain/records';
import type { CachedImage } from '../../platform/CachedImage';
import type { CachedAudio } from '../../platform/Recorder';
import type { ServiceContext } from '../ServiceContext';

export interface FinishedRecording extends CachedAudio {
  levels: number[];
}

export async function storePhotoFile(
  context: ServiceContext,
  { uri, width, height }: CachedImage,
): Promise<AnnotatedPhoto> {
  const id = context.createId();
  const filePath = `${DIRECTORIES.photos}/${id}.jpg`;
  await context.fileStore.moveFromUri(uri, filePath);
  return { id, filePath, width, height, shapes: [] };
}

export async function storeAudioFile(
  context: ServiceContext,
  { uri, durationSec, levels }: FinishedRecording,
): Promise<DraftVoiceNote> {
  const id = context.createId();
  const filePath = `${DIRECTORIES.audio}/${id}.m4a`;
  await context.fileStore.moveFromUri(uri, filePath);
  return { id, filePath, durationSec, levels };
}
