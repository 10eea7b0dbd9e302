import { buildListItem } from '../../support/buildListItem';
import { matchListItems } from '../../../src/domain/matchListItems';

/** Each argument is an area's name followed by its keywords. */
function matchArea(text: string, ...areas: string[][]): string | null {
  const items = areas.map(([name = '', ...keywords]) => buildListItem('area', name, { keywords }));
  return matchListItems(text, items).areaId;
}

describe('words', () => {
  test.each([
    ['Café', 'CAFE floor'],
    ['Łazienka', 'lazienka'],
    ['Plumber', 'the plumber’s van'],
    ["O'Brien", 'ask obrien'],
    ['Smith & Sons', 'smith and sons'],
    ['En suite', 'en-suite'],
    ['En-suite', 'ensuite'],
    ['Downpipe', 'down pipes'],
    ['WC', 'the W.C. door'],
    ['WC', 'both WCs'],
    ['Gutter', '(gutters)'],
    ['Gutters', 'gutter'],
    ['Box', 'boxes'],
    ['Balcony', 'balconies'],
    ['Chimney', 'chimneys'],
    ['Porch', 'porches'],
    ['Niche', 'niches'],
    ['Glass', 'glasses'],
    ['Gas', 'gases'],
    ['House', 'houses'],
    ['Wall tie', 'wall ties'],
    ['Shelf', 'shelves'],
    ['Bedroom 2', 'Bedroom two'],
    ['Bedroom two', 'bedroom2'],
    ['Plot 03', 'plot 3'],
    ['Plot 21', 'plot twenty-one'],
    ['Room 104', 'room one hundred and four'],
    ['Room 104', 'room one oh four'],
    ['Flat 2B', 'flat two b'],
    ['1st floor', 'first floor'],
    ['Twenty second floor', '22nd floor'],
    ['厨房', '二楼厨房水槽漏水'],
    ['キッチン', 'キッチンの床'],
    ['ห้องครัว', 'ท่อในห้องครัวรั่ว'],
    ['مطبخ', 'تسرب في مطبخ، الطابق'],
    ['Кухня', 'кухня: кран'],
    ['Roof', '🏠roof💧'],
    ['constructor', 'the constructor'],
  ])('%j matches the note %j', (name, text) => {
    expect(matchArea(text, [name])).toBe(name);
  });

  test.each([
    ['Roof', 'waterproof'],
    ['Roof', 'roofer'],
    ['Loo', 'loose'],
    ['GA', 'gas'],
    ['Bedroom 2', 'bedroom 21'],
    ['Bedroom 2', 'bedroom twenty two'],
    ['Bedroom 2', 'bedroom 2.5 m wide'],
    ['Bedroom 2', 'bedroom, 2mm gap'],
    ['Plot 12', 'plot 1 2'],
    ['Floor 1', 'floor first'],
    ['***', '*** anything'],
    ['Roof', ''],
  ])('%j does not match the note %j', (name, text) => {
    expect(matchArea(text, [name])).toBeNull();
  });
});

describe('scores', () => {
  test('each kind is scored by itself', () => {
    const items = [
      buildListItem('area', 'Roof', { keywords: ['gutter'] }),
      buildListItem('owner', 'Roofer', { keywords: ['gutter'] }),
      buildListItem('category', 'Leaks', { keywords: ['gutter leaking'] }),
    ];
    const expected = { areaId: 'Roof', statusId: null, ownerId: 'Roofer', categoryId: 'Leaks' };
    expect(matchListItems('gutter leaking', items)).toEqual(expected);
  });

  test('the item with the most hits wins', () => {
    expect(matchArea('hall side of kitchen sink', ['Hall'], ['Kitchen', 'sink'])).toBe('Kitchen');
  });

  test('a tie leaves the field empty', () => {
    expect(matchArea('sink', ['Kitchen', 'sink'], ['Bathroom', 'sink'])).toBeNull();
  });

  test('a longer phrase takes its words from a shorter one', () => {
    expect(matchArea('bedroom 2 window', ['Bedroom'], ['Bedroom 2'])).toBe('Bedroom 2');
  });

  test('a shorter phrase still scores elsewhere in the note', () => {
    expect(matchArea('bedroom 2 and the other bedroom', ['Bedroom'], ['Bedroom 2'])).toBeNull();
  });

  test('a keyword that equals the name counts once', () => {
    expect(matchArea('kitchen and hall', ['Kitchen', 'KITCHEN', 'kitchens'], ['Hall'])).toBeNull();
  });

  test('a deleted item does not score', () => {
    expect(matchListItems('roof', [buildListItem('area', 'Roof', { deletedAt: 1 })]).areaId).toBeNull();
  });
});

describe('done statuses', () => {
  const keywords = ['fixed', 'completed', 'complete', 'repaired', 'closed', 'signed off', 'now fixed'];
  const items = [buildListItem('status', 'Done', { keywords, isDone: true })];

  test.each(['Sealant to be completed', 'hinge not fixed'])(
    'closed by mistake: %j has no done status',
    (text) => {
      expect(matchListItems(text, items).statusId).toBeNull();
    },
  );

  test.each([
    'needs to be repaired',
    'hinge isn’t fixed',
    'hinge hasnt been fixed',
    'still not been properly and fully repaired',
    'never completed',
    'yet to be signed off',
    'to be filled, sanded and completed',
    'needs fixed',
    'should have been fixed last week',
    'should now be fixed',
    "they'll have it done",
    "it'll all be done",
    'we will get it repaired',
    'waiting to get signed off',
    'ensure gate is closed',
    'door must be kept closed',
    'can not be closed',
    'un-fixed',
    'is being repaired',
    'only half done',
    '80% complete',
    'eighty percent complete',
    'poorly fixed',
    'fixed incorrectly',
    'fixed but still leaks',
    'completed except for the sealant',
    'signed off subject to a retest',
    'completed by Friday please',
    'once completed, send a photo',
    'check that it is fixed',
    'Fixed?',
    'is it fixed',
    'has this been repaired',
    'Completed: no',
    'fixed - not yet',
    'decorator to complete',
    'Complete the sealant',
    'builder says it is fixed',
    'nie fixed',
    'Flashing now fixed, water coming in at the chimney',
    'gutter now fixed downpipe is hanging off',
    'Alarm now fixed and it chirps',
    'first coat completed second to follow',
    '3 out of 4 now fixed',
    'According to the builder it is signed off',
    'Hopefully now fixed',
    'Hinge now fixed. Door still binds on the frame.',
    'Tap now fixed. New one drips.',
    'leak now fixed ceiling to be redecorated',
    'radiator now fixed to the wall at an angle',
    'Previously signed off, crack has reappeared',
    'Electrician to have board signed off',
    'Have gas cert signed off',
    'Kitchen signed off, utility not',
    'two of five sockets now fixed',
    'One now fixed, other three remain',
    'Only the left side is now fixed',
    'Site manager told me it is now fixed',
    'confirm leak now fixed',
    'is the leak now fixed',
    'now complete the grouting',
    'Punch item signed off prematurely',
    'Roof work signed off without a permit',
    'Lock now fixed, no keys supplied',
    'Label is signed. Off centre',
  ])('%j is outstanding', (text) => {
    expect(matchListItems(text, items).statusId).toBeNull();
  });

  test.each([
    'hinge fixed',
    'Signed off',
    'works complete',
    '100% complete',
    'Door not closing - fixed',
    'no leaks, signed off',
    'Needed a new washer. Fixed.',
    'was not closing now fixed',
    'did not latch but has been repaired',
    'fixed, no further leaks',
    'Now fixed. No longer leaking.',
    'Has been repaired',
    'Fan repaired and tested, all good',
    'Signed off: kitchen tap',
    'Tap fixed. No further action.',
    'Repaired by the roofer yesterday. Looks good.',
    'hinge to be oiled\nsigned off',
  ])('%j is done', (text) => {
    expect(matchListItems(text, items).statusId).toBe('Done');
  });

  test('the names of other items may follow a done status', () => {
    const otherItems = [buildListItem('area', 'Kitchen'), buildListItem('owner', 'Plumber')];
    expect(matchListItems('Tap fixed, kitchen, plumber', [...items, ...otherItems]).statusId).toBe('Done');
  });

  test('negation does not affect a status that is not done', () => {
    expect(matchListItems('not urgent', [buildListItem('status', 'Urgent')]).statusId).toBe('Urgent');
  });
});
