import { isDeepStrictEqual } from 'node:util';

import { addDraftPhoto } from '../../../src/services/capture/editDraft';
import { saveDraft } from '../../../src/services/capture/saveDraft';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { storePhotoFile } from '../../../src/services/media/storeMediaFiles';
import type { ServiceContext } from '../../../src/services/ServiceContext';
import { emptyTrash } from '../../../src/services/trash/purgeTrash';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { deleteVisit } from '../../../src/services/visits/deleteVisit';
import { exportBackupFile, restoreBackupFile } from '../../support/backupFiles';
import { captureFinding, fillDraft } from '../../support/captureFinding';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { injectFaults, type FaultMode } from './support/injectFaults';
import { readState } from './support/readState';
import { seedContent } from './support/seedContent';

jest.setTimeout(120_000);

/** Stricter than "either state": a rejection must leave the old state, and success the new one. */
async function expectAtomic(
  template: TestContext,
  mode: FaultMode,
  action: (context: ServiceContext) => Promise<unknown>,
): Promise<void> {
  const oldState = await readState(template);
  const { outcomes, newState } = await injectFaults(template, mode, action);

  const violations = outcomes.filter(
    ({ isResolved, state }) => !isDeepStrictEqual(state, isResolved ? newState : oldState),
  );
  expect(violations.map(({ operation }) => operation)).toEqual([]);
  expect(outcomes.length).toBeGreaterThan(2);
  expect(newState).not.toEqual(oldState);
  expect(Object.values(newState.checksums)).not.toContain(null);
}

describe.each<FaultMode>(['error', 'kill'])('after a fault of type %s in any operation', (mode) => {
  test('adding a photo to the draft leaves the old state or the new one', async () => {
    const template = await createTestContext();
    await fillDraft(template, { text: 'Cracked tile', photos: 1 });

    await expectAtomic(template, mode, async (context) => {
      await context.fileStore.writeFile('temporary/camera.jpg', 'photo');
      const uri = context.fileStore.getUri('temporary/camera.jpg');
      await addDraftPhoto(context, await storePhotoFile(context, { uri, width: 4, height: 3 }));
    });
  });

  test('save leaves the whole draft or the whole finding', async () => {
    const template = await createTestContext();
    const shapes = [{ type: 'circle' as const, points: [0, 0, 1, 1], color: '#FFFFFF', strokeWidth: 0.01 }];
    await fillDraft(template, { text: 'Cracked tile', photos: [{ shapes }, {}], voiceNoteSeconds: 3 });

    await expectAtomic(template, mode, (context) => saveDraft(context));
  });

  test('deleting a finding leaves the old state or the new one', async () => {
    const template = await createTestContext();
    const finding = await captureFinding(template, { photos: 1 });

    await expectAtomic(template, mode, (context) => deleteFinding(context, finding.id));
  });

  test('deleting a visit leaves the old state or the new one', async () => {
    const template = await createTestContext();
    const finding = await captureFinding(template, { photos: 1 });

    await expectAtomic(template, mode, (context) => deleteVisit(context, finding.visitId));
  });

  test('restoring a deleted visit leaves the old state or the new one', async () => {
    const template = await createTestContext();
    const { visitId } = await captureFinding(template, { photos: 1 });
    await deleteVisit(template, visitId);

    await expectAtomic(template, mode, (context) =>
      restoreFromTrash(context, { entity: 'visit', id: visitId }),
    );
  });

  test('deleting permanently leaves the old state or the new one', async () => {
    const template = await createTestContext();
    const { visitId } = await captureFinding(template, { photos: 2, voiceNoteSeconds: 3 });
    await deleteVisit(template, visitId);

    await expectAtomic(template, mode, emptyTrash);
  });
});

test.each<FaultMode>(['error', 'kill'])(
  'partial restore: a fault of type %s in any operation leaves all of the old data or all of the new',
  async (mode) => {
    const source = await createTestContext();
    await seedContent(source);
    const archivePath = await exportBackupFile(source);
    const template = await createTestContext();
    await seedContent(template);
    // Both phones name this file, with different content.
    await template.fileStore.writeFile('media/branding/logo.jpg', 'another logo');
    await fillDraft(template, { photos: 1 });

    await expectAtomic(template, mode, (context) => restoreBackupFile(context, archivePath));
  },
);
