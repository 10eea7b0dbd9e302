import { getTrashItems } from '../../../../src/db/queries/trash';
import type { Finding, Shape } from '../../../../src/domain/records';
import type { TrashItem } from '../../../../src/domain/trashItem';
import type { ServiceContext } from '../../../../src/services/ServiceContext';
import { captureFinding } from '../../../support/captureFinding';

const LABEL: Shape = { type: 'label', points: [0.5, 0.5], color: '#FFFFFF', strokeWidth: 0.01, text: 'Leak' };

/** The finding has three files: two photos, one of them marked up, and a voice note. */
export function captureFindingWithMedia(context: ServiceContext): Promise<Finding> {
  return captureFinding(context, {
    text: 'Gutter leaking',
    photos: [{ shapes: [LABEL] }, {}],
    voiceNoteSeconds: 3,
  });
}

export function readTrashItems(context: ServiceContext): Promise<TrashItem[]> {
  return context.database.read((connection) => getTrashItems(connection, 50));
}
