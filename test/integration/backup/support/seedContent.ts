import { putRecords } from '../../../../src/db/queries/records';
import { REPORT_PROFILE_ID, type Finding, type Shape, type Visit } from '../../../../src/domain/records';
import { deleteFinding } from '../../../../src/services/findings/deleteFinding';
import type { ServiceContext } from '../../../../src/services/ServiceContext';
import { deletePermanently } from '../../../../src/services/trash/purgeTrash';
import { createVisit } from '../../../../src/services/visits/createVisit';
import { buildListItem } from '../../../support/buildListItem';
import { captureFinding } from '../../../support/captureFinding';
import { generateJpeg } from '../../../support/generateJpeg';

const ARROW: Shape = { type: 'arrow', points: [0.1, 0.2, 0.7, 0.6], color: '#F02B2B', strokeWidth: 0.009 };
const LOGO_PATH = 'media/branding/logo.jpg';

export interface SeededContent {
  visit: Visit;
  /** Has text, a marked-up photo and a voice note. */
  finding: Finding;
  trashedFinding: Finding;
}

/** Stores a record of every entity, a finding in Recently deleted and a bare tombstone. */
export async function seedContent(context: ServiceContext): Promise<SeededContent> {
  const synced = { updatedAt: context.clock.getTime(), deletedAt: null };
  await context.fileStore.writeFile(LOGO_PATH, await generateJpeg({ color: 'teal' }));
  await context.database.write(async (connection) => {
    await putRecords(connection, 'listItem', [buildListItem('area', 'Roof', { keywords: ['gutter'] })]);
    await putRecords(connection, 'reportTemplate', [
      { ...synced, id: context.createId(), name: 'Handover', sections: ['open'], format: 'pdf' },
    ]);
    const logo = { filePath: LOGO_PATH, width: 160, height: 120 };
    await putRecords(connection, 'reportProfile', [
      {
        ...synced,
        id: REPORT_PROFILE_ID,
        companyName: 'Łódź & Co',
        inspectorName: null,
        contactLine: null,
        logo,
        signature: null,
      },
    ]);
  });

  const visit = await createVisit(context, { name: 'Plot 4', site: 'Mill Lane' });
  const finding = await captureFinding(context, {
    text: 'Gutter leaking at the café "corner"\n5 m² 🧱',
    photos: [{ bytes: await generateJpeg({ color: 'red' }), shapes: [ARROW] }],
    voiceNoteSeconds: 4.5,
  });
  const trashedFinding = await captureFinding(context, { photos: 1 });
  const purgedFinding = await captureFinding(context, { text: 'Duplicate', photos: 1 });
  await deleteFinding(context, trashedFinding.id);
  await deleteFinding(context, purgedFinding.id);
  await deletePermanently(context, { entity: 'finding', id: purgedFinding.id });

  await context.database.write(async (connection) => {
    const nextVisit = { ...visit, id: context.createId(), name: 'Plot 4 again', previousVisitId: visit.id };
    await putRecords(connection, 'visit', [nextVisit]);
    await putRecords(connection, 'reinspectionResult', [
      {
        ...synced,
        id: context.createId(),
        findingId: finding.id,
        visitId: nextVisit.id,
        outcome: 'notFixed',
        previousStatusId: null,
        note: 'Still drips',
        checkedAt: synced.updatedAt,
      },
    ]);
  });
  return { visit, finding, trashedFinding };
}
