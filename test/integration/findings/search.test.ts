import { searchFindings } from '../../../src/db/queries/findingSummaries';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { editNote } from '../../../src/services/findings/editNote';
import { createVisit } from '../../../src/services/visits/createVisit';
import { captureFinding } from '../../support/captureFinding';
import { createTestContext } from '../../support/createTestContext';

const NOTES = [
  'O’Brien supplied the door',
  'Only 50% painted',
  '50 tiles short',
  'See drawing A_101',
  'Gap of 2" at the sill',
  'Café floor lifting',
  'Łazienka leak',
  '墙面开裂',
  'Is the sill level?',
  'Lintel [north]',
  'Use 2*4 timber',
  'Twelfth',
];

async function searchNotes(context, searchQuery) {
  const findings = await context.database.read((connection) => searchFindings(connection, searchQuery, 20));
  return findings.map((finding) => finding.text);
}

test.each([
  ["o'brien", 'O’Brien supplied the door'],
  ['50%', 'Only 50% painted'],
  ['_', 'See drawing A_101'],
  ['"', 'Gap of 2" at the sill'],
  ['CAFE', 'Café floor lifting'],
  ['lazienka', 'Łazienka leak'],
  ['开裂', '墙面开裂'],
  ['?', 'Is the sill level?'],
  ['[north]', 'Lintel [north]'],
  ['*', 'Use 2*4 timber'],
  ['#12', 'Twelfth'],
  [' # 12 ', 'Twelfth'],
  ['lifting  café', 'Café floor lifting'],
])('odd search: %s finds only "%s"', async (searchQuery, expectedNote) => {
  const context = await createTestContext();
  for (const text of NOTES) await captureFinding(context, { text });

  expect(await searchNotes(context, searchQuery)).toEqual([expectedNote]);
});

test('a searched number comes before newer notes that contain it', async () => {
  const context = await createTestContext();
  await captureFinding(context, { text: 'First' });
  context.clock.advanceTime(1000);
  await captureFinding(context, { text: 'Bedroom 1' });

  expect(await searchNotes(context, '1')).toEqual(['First', 'Bedroom 1']);
});

test('search spans visits, newest first', async () => {
  const context = await createTestContext();
  await captureFinding(context, { text: 'Old crack' });
  context.clock.advanceTime(1000);
  await createVisit(context, { name: 'Second' });
  await captureFinding(context, { text: 'New crack' });

  expect(await searchNotes(context, 'crack')).toEqual(['New crack', 'Old crack']);
});

test('search follows an edited note', async () => {
  const context = await createTestContext();
  const finding = await captureFinding(context, { text: 'Crack' });

  await editNote(context, finding.id, 'Damp');

  expect([await searchNotes(context, 'crack'), await searchNotes(context, 'damp')]).toEqual([[], ['Damp']]);
});

test('search leaves out deleted findings', async () => {
  const context = await createTestContext();
  await deleteFinding(context, (await captureFinding(context, { text: 'Crack' })).id);

  expect(await searchNotes(context, 'crack')).toEqual([]);
});

test('a pasted page of text is searched without an error', async () => {
  const context = await createTestContext();

  expect(await searchNotes(context, 'word 12 '.repeat(2000))).toEqual([]);
});

test('a pasted page with no spaces is searched without an error', async () => {
  const context = await createTestContext();
  await captureFinding(context, { text: 'Crack' });

  expect(await searchNotes(context, '裂'.repeat(20_000))).toEqual([]);
});
