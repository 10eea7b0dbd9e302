import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { getFindingPhotos } from '../../../../src/db/queries/photos';
import { selectRecords } from '../../../../src/db/queries/records';
import { getFindingResults } from '../../../../src/db/queries/reinspectionResults';
import { SHAPE_TYPES, type Finding } from '../../../../src/domain/records';
import { deleteFinding } from '../../../../src/services/findings/deleteFinding';
import { editFindings } from '../../../../src/services/findings/editFindings';
import { removePhoto } from '../../../../src/services/findings/removePhoto';
import { createListItem } from '../../../../src/services/lists/editListItems';
import { recordOutcome } from '../../../../src/services/reinspection/editResult';
import { startReinspection } from '../../../../src/services/reinspection/startReinspection';
import { deletePermanently, emptyTrash } from '../../../../src/services/trash/purgeTrash';
import { restoreFromTrash } from '../../../../src/services/trash/restoreFromTrash';
import { createVisit } from '../../../../src/services/visits/createVisit';
import { deleteVisit } from '../../../../src/services/visits/deleteVisit';
import { addResultPhoto } from '../../../support/addResultPhoto';
import { captureFinding } from '../../../support/captureFinding';
import type { TestContext } from '../../../support/createTestContext';

/** A user's action. It may be refused, as editing a deleted finding is. */
export type Operation = (context: TestContext, findings: Finding[]) => Promise<unknown>;

const text = fc.string({ unit: 'binary', maxLength: 25 });
const fraction = fc.integer({ min: 0, max: 1e6 }).map((value) => value / 1e6);
const photo = fc.record({
  bytes: fc.uint8Array({ minLength: 1, maxLength: 300 }),
  shapes: fc.array(
    fc.record({
      type: fc.constantFrom(...SHAPE_TYPES),
      points: fc.tuple(fraction, fraction, fraction, fraction),
      color: fc.constant('#F02B2B'),
      strokeWidth: fraction,
      text,
    }),
    { maxLength: 2 },
  ),
});

function createFindingOperation(
  action: (context: TestContext, finding: Finding) => Promise<unknown>,
): fc.Arbitrary<Operation> {
  return fc.nat().map((index) => async (context, findings) => {
    const finding = findings[index % findings.length];
    if (finding) await action(context, finding);
  });
}

/** Selects any visit, deleted or not, in order of creation. */
function createVisitOperation(
  action: (context: TestContext, visitId: string) => Promise<unknown>,
): fc.Arbitrary<Operation> {
  return fc.nat().map((index) => async (context) => {
    const storedVisits = await context.database.read((connection) => selectRecords(connection, 'visit'));
    const visit = storedVisits.sort((first, second) => first.createdAt - second.createdAt)[
      index % storedVisits.length
    ];
    if (visit) await action(context, visit.id);
  });
}

async function reinspectFinding(context: TestContext, { id, visitId }: Finding): Promise<void> {
  await startReinspection(context, visitId);
  for (const result of await context.database.read((connection) => getFindingResults(connection, [id]))) {
    await recordOutcome(context, { resultId: result.id, outcome: 'notFixed' });
    await addResultPhoto(context, result);
  }
}

const capture = fc
  .record({
    text,
    photos: fc.array(photo, { maxLength: 3 }),
    voiceNoteSeconds: fc.constantFrom(undefined, 0.7, 600),
  })
  .map(
    (content): Operation =>
      async (context, findings) =>
        findings.push(await captureFinding(context, { ...content, text: `Note ${content.text}` })),
  );

export const operationArbitrary: fc.Arbitrary<Operation> = fc.oneof(
  { arbitrary: capture, weight: 5 },
  fc.record({ name: text, site: text, summary: text }).map(
    (details): Operation =>
      (context) =>
        createVisit(context, details),
  ),
  fc.tuple(text, text).map(
    ([name, keyword]): Operation =>
      (context) =>
        createListItem(context, 'area', { name, keywords: [keyword] }),
  ),
  createFindingOperation((context, { id }) =>
    editFindings(context, [id], { priority: 'critical', dueAt: context.clock.getTime() + millisecondsInDay }),
  ),
  createFindingOperation(async (context, { id }) => {
    const [firstPhoto] = await context.database.read((connection) => getFindingPhotos(connection, [id]));
    if (firstPhoto) await removePhoto(context, firstPhoto.id);
  }),
  createFindingOperation((context, { id }) => deleteFinding(context, id)),
  createFindingOperation(reinspectFinding),
  createFindingOperation((context, { id }) => deletePermanently(context, { entity: 'finding', id })),
  createVisitOperation(deleteVisit),
  createVisitOperation((context, id) => restoreFromTrash(context, { entity: 'visit', id })),
  createFindingOperation((context, { id }) => restoreFromTrash(context, { entity: 'finding', id })),
  fc.constant<Operation>(emptyTrash),
);

export interface Mutation {
  /** Selects a node of the JSON document, in depth-first order. */
  nodeIndex: number;
  /** Undefined deletes the node. */
  value: unknown;
}

export const mutationArbitrary: fc.Arbitrary<Mutation> = fc.record({
  nodeIndex: fc.noBias(fc.nat()),
  value: fc.oneof(
    fc.constantFrom(
      undefined,
      null,
      '',
      -1,
      0.5,
      1e300,
      true,
      [],
      {},
      '../outside',
      'media/photos/other.jpg',
    ),
    fc.nat(),
    fc.string(),
    fc.jsonValue({ maxDepth: 2 }),
  ),
});

type JsonNode = Record<string, unknown>;

function listNodes(parent: unknown): [JsonNode, string][] {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, child]): [JsonNode, string][] => [
    [parent as JsonNode, key],
    ...listNodes(child),
  ]);
}

export function applyMutation(document: object, { nodeIndex, value }: Mutation): void {
  const nodes = listNodes(document);
  const [parent, key] = nodes[nodeIndex % nodes.length] ?? [{}, ''];
  if (value !== undefined) parent[key] = value;
  else if (Array.isArray(parent)) parent.splice(Number(key), 1);
  else Reflect.deleteProperty(parent, key);
}
