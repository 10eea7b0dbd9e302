import fc from 'fast-check';

import { buildListItem } from '../../support/buildListItem';
import { matchListItems } from '../../../src/domain/matchListItems';
import { LIST_FIELDS, LIST_KINDS } from '../../../src/domain/records';
import { matchFinding } from '../../../src/domain/review';

const PARAMETERS = { seed: 20_261_013, numRuns: 500 };

/** A small vocabulary, so that generated phrases overlap, tie and get negated. */
const word = fc.constantFrom(
  ...'roof roofs bed room bedroom two 2 not fixed to be now café straße 厨房'.split(' '),
);
const phrase = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
const note = fc
  .array(fc.tuple(word, fc.constantFrom(' ', ' ', ' ', ', ', '. ')), { maxLength: 12, size: 'max' })
  .map((parts) => parts.flat().join(''));
const items = fc
  .array(fc.tuple(fc.constantFrom(...LIST_KINDS), phrase, fc.array(phrase, { maxLength: 3 }), fc.boolean()), {
    maxLength: 16,
    size: 'max',
  })
  .map((rows) =>
    rows.map(([kind, name, keywords, isDone], index) =>
      buildListItem(kind, name, { id: `item-${index}`, keywords, isDone: isDone && kind === 'status' }),
    ),
  );

test('the order of items and keywords never changes the result', () => {
  const itemsAndPermutation = items.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
  const property = fc.property(note, itemsAndPermutation, (text, [list, permutation]) => {
    const reordered = permutation.map((item) => ({ ...item, keywords: [...item.keywords].reverse() }));
    expect(matchListItems(text, reordered)).toEqual(matchListItems(text, list));
  });
  fc.assert(property, PARAMETERS);
});

test('letter case never changes the result', () => {
  const noteAndMixedCase = note.chain((text) => fc.tuple(fc.constant(text), fc.mixedCase(fc.constant(text))));
  const property = fc.property(noteAndMixedCase, items, ([text, mixedCaseText], list) => {
    const upperCaseItems = list.map((item) => ({
      ...item,
      name: item.name.toUpperCase(),
      keywords: item.keywords.map((keyword) => keyword.toUpperCase()),
    }));
    expect(matchListItems(mixedCaseText, upperCaseItems)).toEqual(matchListItems(text, list));
  });
  fc.assert(property, PARAMETERS);
});

test('a field set by hand never changes', () => {
  const manualValue = fc.constantFrom('chosen', null);
  const property = fc.property(
    note,
    items,
    fc.subarray([...LIST_FIELDS]),
    manualValue,
    (text, list, manualFields, id) => {
      const values = { areaId: id, statusId: id, ownerId: id, categoryId: id };
      const content = { text, transcript: null, transcriptState: 'none' as const, manualFields };
      const match = matchFinding({ ...values, ...content, needsReview: true, reviewedAt: null }, list);
      expect(manualFields.map((field) => match[field])).toEqual(manualFields.map(() => id));
    },
  );
  fc.assert(property, PARAMETERS);
});

test('any text gives an ID of the right kind or null', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), note, items, (noise, text, list) => {
    const { areaId } = matchListItems(`${noise} ${text}`, list);
    expect([null, ...list.filter((item) => item.kind === 'area').map((item) => item.id)]).toContain(areaId);
  });
  fc.assert(property, PARAMETERS);
});
