import { readdirSync } from 'node:fs';

import { millisecondsInDay } from 'date-fns/constants';

import type { Finding } from '../../../src/domain/records';
import { exportBackup } from '../../../src/services/backup/exportBackup';
import { deleteFinding } from '../../../src/services/findings/deleteFinding';
import { generateReport } from '../../../src/services/report/generateReport';
import { deletePermanently } from '../../../src/services/trash/purgeTrash';
import { restoreFromTrash } from '../../../src/services/trash/restoreFromTrash';
import { SILENT_TASK } from '../../support/backupFiles';
import { captureFinding } from '../../support/captureFinding';
import type { TestContext } from '../../support/createTestContext';
import { createPhonePair, readPhotoChecksums, readRecords, readStatus, syncInOrder } from './phones';

let phoneA: TestContext;
let phoneB: TestContext;
let account: string;
let finding: Finding;

beforeEach(async () => {
  ({ phoneA, phoneB, account } = await createPhonePair());
  finding = await captureFinding(phoneA, { text: 'Crack', photos: 1 });
});

function countCloudPhotos(): number {
  return readdirSync(account, { recursive: true }).filter((path) => String(path).endsWith('.jpg')).length;
}

async function purgeOnPhoneA(): Promise<void> {
  await syncInOrder(phoneA, phoneB);
  await deleteFinding(phoneA, finding.id);
  await deletePermanently(phoneA, { entity: 'finding', id: finding.id });
  await syncInOrder(phoneA, phoneB);
}

async function syncAfterDays(phone: TestContext, dayCount: number): Promise<void> {
  phone.clock.advanceTime(dayCount * millisecondsInDay);
  await syncInOrder(phone);
}

test('purged media leaves the cloud after 30 days and not before', async () => {
  await purgeOnPhoneA();
  await syncAfterDays(phoneA, 29);
  expect(countCloudPhotos()).toBe(1);
  await syncAfterDays(phoneA, 1);
  expect(countCloudPhotos()).toBe(0);
});

test('media of a finding in Recently deleted stays in the cloud', async () => {
  await deleteFinding(phoneA, finding.id);
  await syncInOrder(phoneA);
  await syncAfterDays(phoneA, 60);
  expect(countCloudPhotos()).toBe(1);
});

test('a phone that restores a finding uploads its removed media again', async () => {
  const expectedChecksums = await readPhotoChecksums(phoneA);
  await purgeOnPhoneA();
  await syncAfterDays(phoneA, 30);
  await restoreFromTrash(phoneB, { entity: 'finding', id: finding.id });
  await syncInOrder(phoneB, phoneA);
  expect(await readPhotoChecksums(phoneA)).toEqual(expectedChecksums);
});

test('a file that its own phone has lost is not awaited for ever', async () => {
  const [photo] = await readRecords(phoneA, 'photo');
  await phoneA.fileStore.deletePath(photo?.filePath ?? '');
  await syncInOrder(phoneA, phoneB);
  expect(await readStatus(phoneB)).toMatchObject({ type: 'upToDate' });
});

test('files that always fail block no others', async () => {
  await captureFinding(phoneA, { photos: 4 });
  const failingPaths = new Set<string>();
  phoneA.cloud.beforeCall = (operation, path) => {
    if (operation === 'uploadFile' && failingPaths.size < 3) failingPaths.add(path);
    if (failingPaths.has(path)) throw new Error('Unreadable file');
  };
  await syncInOrder(phoneA);
  expect(await readStatus(phoneA)).toMatchObject({ type: 'failed', outgoingCount: 3 });
  expect(phoneA.takeLoggedErrors()).toHaveLength(1);
});

test('a phone whose cloud is full still receives', async () => {
  await captureFinding(phoneB, { text: 'Unsent' });
  phoneB.cloud.setCondition('full');
  await syncInOrder(phoneA, phoneB);
  expect(await readPhotoChecksums(phoneB)).toEqual(await readPhotoChecksums(phoneA));
});

describe('on a phone that is low on storage', () => {
  beforeEach(async () => {
    phoneB.disk.setFreeBytes(400 * 1024 ** 2);
    await syncInOrder(phoneA, phoneB);
  });

  test('downloads wait', async () => {
    expect(await readStatus(phoneB)).toMatchObject({ type: 'phoneFull', incomingCount: 1 });
  });

  test('a report names the photo that is still downloading', async () => {
    const { warnings } = await generateReport(phoneB, {
      scope: { type: 'visit', visitId: finding.visitId },
      areaIds: [],
      ownerIds: [],
      sections: ['open'],
      format: 'docx',
      isPerOwner: false,
      paperSize: 'a4',
      photoQuality: 'email',
    });
    expect(warnings).toEqual([
      expect.stringContaining('1 photo is still downloading'),
      expect.stringContaining('#1'),
    ]);
  });

  test('a backup names the photo that is still downloading', async () => {
    const { missingFiles } = await exportBackup(phoneB, SILENT_TASK);
    expect(missingFiles.map((file) => file.label)).toEqual([
      expect.stringMatching(/^Photo of #1 .* \(still downloading\)$/),
    ]);
  });
});
