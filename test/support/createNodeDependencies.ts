import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { createStandInArchiver } from '../../dev/standIns/archiver';
import { createSharedStandIns } from '../../dev/standIns/createSharedStandIns';
import { createStandInDatePicker } from '../../dev/standIns/datePicker';
import { createMemoryStorage } from '../../dev/standIns/keyValueStorage';
import { createStandInShareSheet } from '../../dev/standIns/shareSheet';
import { DIRECTORIES } from '../../src/constants/directories';
import type { Dependencies } from '../../src/platform/Dependencies';
import type { Locale } from '../../src/platform/Locale';
import { createFakeCloudFiles } from '../cloudstore.fake';
import { loadNodeReportFonts } from './loadNodeReportFonts';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeGraphics } from './nodeGraphics';
import { createNodeMediaStandIns } from './nodeMediaStandIns';
import { createNodeDirectoryPicker, createNodeDocumentPicker } from './nodePickers';
import { createNodePrinter } from './nodePrinter';
import { openNodeSqlExecutor } from './nodeSqlExecutor';

/** Tuesday 13 October 2026, 10:00 in Europe/London. */
export const INITIAL_TIME = Date.parse('2026-10-13T09:00:00Z');

/** The stand-ins whose state belongs to the phone and so survives a relaunch. */
export function createNodeStandIns() {
  const sharedStandIns = createSharedStandIns({
    getBaseTime: () => INITIAL_TIME,
    initialPermissionStatus: 'granted',
    storage: createMemoryStorage(),
  });
  return {
    ...sharedStandIns,
    datePicker: createStandInDatePicker(),
    shareSheet: createStandInShareSheet(),
  };
}

export type NodeStandIns = ReturnType<typeof createNodeStandIns>;

/** The dependencies of one launch, with all files under `containerDirectory`. It does not need Jest. */
export async function createNodeDependencies(containerDirectory: string, standIns = createNodeStandIns()) {
  const documentDirectory = join(containerDirectory, 'documents');
  const cacheDirectory = join(containerDirectory, 'cache');
  const databasePath = join(documentDirectory, DIRECTORIES.database, 'snagwren.db');
  mkdirSync(dirname(databasePath), { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });
  const fileStore = standIns.disk.wrapFileStore(createNodeFileStore(documentDirectory));

  const dependencies = {
    archiver: createStandInArchiver(fileStore),
    cloudFiles: createFakeCloudFiles(standIns.cloud, fileStore, join(containerDirectory, 'cloud')),
    createId: (): string => randomUUID(),
    DatePicker: standIns.datePicker.DatePicker,
    directoryPicker: createNodeDirectoryPicker(documentDirectory),
    documentPicker: createNodeDocumentPicker(),
    fileStore,
    getLocale: (): Locale => ({ languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true }),
    graphics: await createNodeGraphics(),
    loadReportFonts: loadNodeReportFonts,
    logError: (error: unknown): void => {
      console.error(error);
    },
    openSqlExecutor: async () => standIns.disk.wrapSqlExecutor(openNodeSqlExecutor(databasePath)),
    printer: createNodePrinter(cacheDirectory),
  } satisfies Partial<Dependencies>;

  return {
    ...standIns,
    ...dependencies,
    ...createNodeMediaStandIns(standIns.clock, cacheDirectory),
    cacheDirectory,
    containerDirectory,
    databasePath,
    documentDirectory,
  };
}

export type NodeDependencies = Awaited<ReturnType<typeof createNodeDependencies>>;
