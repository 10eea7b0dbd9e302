import type { Dependencies } from '../../src/platform/Dependencies';
import { createStandInArchiver } from '../standIns/archiver';
import { createSharedStandIns } from '../standIns/createSharedStandIns';
import { createStandInRecorder } from '../standIns/recorder';
import { BrowserCamera } from './BrowserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openBrowserFileStore } from './browserFileStore';
import { browserPhotoLibrary } from './browserPhotoLibrary';
import { browserDocumentPicker, createBrowserDirectoryPicker } from './browserPickers';
import { browserPrinter } from './browserPrinter';
import { browserShareSheet } from './browserShareSheet';
import { openBrowserSqlExecutor } from './browserSqlExecutor';
import { getBrowserLocale } from './browserLocale';
import { createToneWav } from './demo/createToneWav';
import { createPreviewCloudFiles } from './previewCloud';
import { loadPreviewReportFonts } from './loadPreviewReportFonts';
import { previewGraphics } from './previewGraphics';
import { previewStorage, scenarioName } from './previewStorage';

export async function createPreviewDependencies() {
  const standIns = createSharedStandIns({
    getBaseTime: () => Date.now(),
    initialPermissionStatus: scenarioName === null ? 'askable' : 'granted',
    storage: previewStorage,
  });
  const fileStore = standIns.disk.wrapFileStore(await openBrowserFileStore());

  return {
    ...standIns,
    archiver: createStandInArchiver(fileStore),
    Camera: BrowserCamera,
    cloudFiles: createPreviewCloudFiles(standIns.cloud, fileStore),
    createId: (): string => crypto.randomUUID(),
    DatePicker: BrowserDatePicker,
    directoryPicker: createBrowserDirectoryPicker(fileStore, browserShareSheet),
    documentPicker: browserDocumentPicker,
    fileStore,
    getLocale: getBrowserLocale,
    graphics: previewGraphics,
    loadReportFonts: loadPreviewReportFonts,
    logError: (error: unknown): void => {
      console.error('logError:', error);
    },
    openSqlExecutor: async () => standIns.disk.wrapSqlExecutor(await openBrowserSqlExecutor()),
    photoLibrary: browserPhotoLibrary,
    printer: browserPrinter,
    recorder: createStandInRecorder(standIns.clock, async (durationSec) =>
      URL.createObjectURL(new Blob([createToneWav(durationSec).slice()])),
    ),
    shareSheet: browserShareSheet,
  } satisfies Dependencies;
}

export type PreviewDependencies = Awaited<ReturnType<typeof createPreviewDependencies>>;
