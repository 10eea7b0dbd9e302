import { resolveConflict, type RecordVersion } from './resolveConflict';

function createVersion(
  updatedAt: number,
  deviceId: string,
  name: string,
  deletedAt: number | null = null,
): RecordVersion {
  const record = { id: 'record', updatedAt, deletedAt, name };
  return { record, deviceId };
}

test.each([
  ['a later updatedAt', createVersion(2, 'a', 'x'), createVersion(1, 'b', 'y')],
  ['the higher device ID at an equal updatedAt', createVersion(1, 'b', 'x'), createVersion(1, 'a', 'y')],
  ['a live record of the same device and time', createVersion(1, 'a', 'x'), createVersion(1, 'a', 'y', 1)],
  ['the higher content of the same device and time', createVersion(1, 'a', 'y'), createVersion(1, 'a', 'x')],
])('%s wins in either order of arrival', (_name, winner, loser) => {
  expect(resolveConflict({ ...loser, isQueued: false }, winner)).toBe('replace');
  expect(resolveConflict({ ...winner, isQueued: false }, loser)).toBe('keep');
});

test('a queued record that the cloud already has is adopted, whatever the order of its keys', () => {
  const incoming = { deviceId: 'a', record: { name: 'x', deletedAt: null, updatedAt: 1, id: 'record' } };
  expect(resolveConflict({ ...createVersion(1, 'b', 'x'), isQueued: true }, incoming)).toBe('adopt');
});
