import { DIRECTORIES } from '../../constants/directories';
import { createFileName } from '../../domain/fileName';
import type { AnnotatedPhoto } from '../../domain/records';
import { requireRecord } from '../requireRecord';
import type { ServiceContext } from '../ServiceContext';
import { ensureDerivedImage } from './ensureDerivedImage';

interface SharePhotoRequest {
  findingId: string;
  photo: AnnotatedPhoto;
  /** The photo's position in its finding, from 1. */
  photoNumber: number;
}

/** Shares a rendered copy, never the original, which may hold a location. */
export async function sharePhoto(
  context: ServiceContext,
  { findingId, photo, photoNumber }: SharePhotoRequest,
): Promise<void> {
  const { database, fileStore } = context;
  const fileName = await database.read(async (connection) => {
    const finding = await requireRecord(connection, 'finding', findingId);
    const visit = await requireRecord(connection, 'visit', finding.visitId);
    return createFileName([visit.name, `Finding ${finding.sequenceNumber} photo ${photoNumber}`], 'jpg');
  });
  const image = await ensureDerivedImage(context, photo, 'high', { priority: 'interactive' });
  // The receiving app may read the file after the sheet closes, so it stays until the next launch.
  const path = `${DIRECTORIES.temporary}/${context.createId()}/${fileName}`;
  await fileStore.copyFromUri(fileStore.getUri(image.filePath), path);
  await context.shareSheet.shareFile({ uri: fileStore.getUri(path), fileName, mimeType: 'image/jpeg' });
}
