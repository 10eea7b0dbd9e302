import { getFindingPhotos, type FindingPhoto } from '../../src/db/queries/photos';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { captureFinding, type PhotoContent } from './captureFinding';

export function readFindingPhotos(context: ServiceContext, findingId: string): Promise<FindingPhoto[]> {
  return context.database.read((connection) => getFindingPhotos(connection, [findingId]));
}

/** Saves a finding with a note and these photos, and returns the first photo. */
export async function capturePhotos(
  context: ServiceContext,
  ...photos: PhotoContent[]
): Promise<FindingPhoto> {
  const finding = await captureFinding(context, { text: 'Cracked tile', photos });
  const [photo] = await readFindingPhotos(context, finding.id);
  if (photo === undefined) throw new Error('capturePhotos needs at least one photo');
  return photo;
}
