import type { ReinspectionResult } from '../../src/domain/records';
import { addPhotos } from '../../src/services/findings/addPhotos';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { writeSourceFile } from './captureFinding';

/** Adds a follow-up photo whose content is unique, and is not an image. */
export async function addResultPhoto(
  context: ServiceContext,
  { id, findingId }: Pick<ReinspectionResult, 'id' | 'findingId'>,
): Promise<void> {
  const uri = await writeSourceFile(context, `photo ${context.createId()}`);
  await addPhotos(context, { findingId, reinspectionResultId: id }, [{ uri, width: 160, height: 120 }]);
}
