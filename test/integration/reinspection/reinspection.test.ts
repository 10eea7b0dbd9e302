import { getSettings } from '../../../src/db/queries/settings';
import { getVisitFindings } from '../../../src/db/queries/visitFindings';
import { getVisitCounts } from '../../../src/db/queries/visitSummaries';
import { editFindings } from '../../../src/services/findings/editFindings';
import { moveFinding } from '../../../src/services/findings/moveFinding';
import { createListItem } from '../../../src/services/lists/editListItems';
import { startReinspection } from '../../../src/services/reinspection/startReinspection';
import { changeSettings } from '../../../src/services/settings/changeSettings';
import { captureFinding } from '../../support/captureFinding';
import { readFindingIds, readStatusId, recordAnswer, seedReinspection } from './support';

let context, openStatus, doneStatus, firstVisit, secondVisit, leak, crack;

beforeEach(async () => {
  ({ context, openStatus, doneStatus, firstVisit, secondVisit, leak, crack } = await seedReinspection());
});

describe('starting', () => {
  test('links a visit for the same site and client', () => {
    expect(secondVisit).toMatchObject({
      name: 'Plot 14, re-inspection',
      site: 'Alder Row',
      clientName: 'The buyer',
      previousVisitId: firstVisit.id,
    });
  });

  test('carries only the findings that are not done', async () => {
    expect(await readFindingIds(context, secondVisit)).toEqual([leak.id, crack.id]);
  });

  test('a third visit carries what is still open from both', async () => {
    await recordAnswer(context, leak, 'fixed');
    const newFinding = await captureFinding(context, { text: 'New chip' });

    expect(await readFindingIds(context, await startReinspection(context, secondVisit.id))).toEqual([
      crack.id,
      newFinding.id,
    ]);
  });

  test('is refused for a visit that is not the latest of its chain', async () => {
    await expect(startReinspection(context, firstVisit.id)).rejects.toMatchObject({
      code: 'visitReinspected',
    });
  });

  test('is refused when everything is done', async () => {
    await recordAnswer(context, leak, 'fixed');
    await recordAnswer(context, crack, 'fixed');

    await expect(startReinspection(context, secondVisit.id)).rejects.toMatchObject({
      code: 'nothingToReinspect',
    });
  });
});

describe('the new visit', () => {
  test('continues the numbering', async () => {
    expect((await captureFinding(context, { text: 'New chip' })).sequenceNumber).toBe(4);
  });

  test('counts carried and new findings', async () => {
    await recordAnswer(context, leak, 'fixed');
    await captureFinding(context, { text: 'New chip' });

    const getCounts = await context.database.read((connection) =>
      getVisitCounts(connection, [secondVisit.id]),
    );

    expect(getCounts(secondVisit.id)).toMatchObject({ findingCount: 3, openCount: 2 });
  });

  test('searches carried and new findings', async () => {
    await captureFinding(context, { text: 'New crack' });
    const filter = { visitId: secondVisit.id, searchQuery: 'crack', fields: {} };

    const { findings } = await context.database.read((connection) =>
      getVisitFindings(connection, filter, 10),
    );

    expect(findings.map((finding) => finding.text)).toEqual(['Crack', 'New crack']);
  });

  test('keeps a carried finding from being moved', async () => {
    await expect(moveFinding(context, leak.id, secondVisit.id)).rejects.toMatchObject({
      code: 'findingReinspected',
    });
  });
});

describe('an outcome', () => {
  test('of fixed sets the only done status', async () => {
    await recordAnswer(context, leak, 'fixed');

    expect(await readStatusId(context, leak)).toBe(doneStatus.id);
  });

  test('of fixed is undone with its status', async () => {
    await recordAnswer(context, leak, 'fixed');

    await recordAnswer(context, leak, 'pending');

    expect(await readStatusId(context, leak)).toBe(openStatus.id);
  });

  test('of not fixed reopens a finding that was marked done meanwhile', async () => {
    await editFindings(context, [leak.id], { statusId: doneStatus.id });

    await recordAnswer(context, leak, 'notFixed');

    expect(await readStatusId(context, leak)).toBeNull();
  });

  test('of fixed is applied again to a finding that the user has reopened', async () => {
    await recordAnswer(context, leak, 'fixed');
    await editFindings(context, [leak.id], { statusId: openStatus.id });

    await recordAnswer(context, leak, 'fixed');

    expect(await readStatusId(context, leak)).toBe(doneStatus.id);
  });

  test('of fixed asks when there are several done statuses', async () => {
    await createListItem(context, 'status', { name: 'Waived', isDone: true });

    await expect(recordAnswer(context, leak, 'fixed')).rejects.toMatchObject({ code: 'doneStatusRequired' });
  });

  test('of fixed reuses the done status chosen earlier on the walk', async () => {
    const waived = await createListItem(context, 'status', { name: 'Waived', isDone: true });
    await recordAnswer(context, leak, 'fixed', waived.id);

    await recordAnswer(context, crack, 'fixed');

    expect(await readStatusId(context, crack)).toBe(waived.id);
  });

  test('is not a capture, even when the free captures are used up', async () => {
    await changeSettings(context, { captureCount: 30 });

    await recordAnswer(context, leak, 'fixed');

    expect((await context.database.read(getSettings)).captureCount).toBe(30);
  });

  test('cannot change once a later visit exists', async () => {
    context.clock.advanceTime(1000);
    await startReinspection(context, secondVisit.id);

    await expect(recordAnswer(context, leak, 'fixed')).rejects.toMatchObject({ code: 'visitReinspected' });
  });
});
