import { DIRECTORIES } from '../../constants/directories';
import { insertSavedReports } from '../../db/queries/savedReports';
import { AppError } from '../../domain/errors';
import { getReportTitle } from '../../domain/report/buildReport';
import { describeSelection, getReportFileName } from '../../domain/report/describeReport';
import { getRequiredFeatures, type ReportRequest } from '../../domain/report/reportRequest';
import { getIncludedFindings, getIncludedPhotos, type ReportSource } from '../../domain/report/reportSource';
import type { SavedReport } from '../../domain/report/savedReport';
import { splitByOwner } from '../../domain/report/splitByOwner';
import { assertWithinLimits, validateRequest } from '../../domain/report/validateReport';
import { getDownloadingWarning } from '../../domain/sync/syncStatusText';
import { assertFeatureAllowed, getPlan } from '../billing/enforcePlan';
import type { ServiceContext } from '../ServiceContext';
import { getDownloadingFiles } from '../sync/getDownloadingFiles';
import { loadReportSource } from './loadReportSource';
import { createReportTask, type ReportTask } from './ReportTask';
import { writeReportFile } from './writeReportFile';

export interface GenerateOptions {
  /** Aborting rejects with the code `reportCancelled`. */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface GeneratedReports {
  /** One file, or one for each owner. */
  reports: SavedReport[];
  /** A sentence for each image that is missing from them. */
  warnings: string[];
}

const LOADING_PROGRESS_SHARE = 0.05;

/** Writes each file to `<workDirectory>/<its ID>`. The returned records name the paths that they will have. */
async function writeFiles(
  context: ServiceContext,
  sources: readonly ReportSource[],
  workDirectory: string,
  task: ReportTask,
): Promise<GeneratedReports> {
  const result: GeneratedReports = { reports: [], warnings: [] };
  for (const [index, source] of sources.entries()) {
    const id = context.createId();
    const outputPath = `${workDirectory}/${id}`;
    const fileTask = task.createSubtask(index / sources.length, (index + 1) / sources.length);
    result.warnings.push(...(await writeReportFile(context, source, { outputPath, task: fileTask })));
    result.reports.push({
      id,
      title: getReportTitle(source),
      description: describeSelection(source, context.getLocale()),
      format: source.request.format,
      filePath: `${DIRECTORIES.reports}/${id}/${getReportFileName(source)}`,
      byteCount: (await context.fileStore.getFileSize(outputPath)) ?? 0,
      findingCount: getIncludedFindings(source).length,
      createdAt: source.createdAt,
    });
  }
  await task.checkpoint(1);
  return result;
}

/** Keeps all of the files or none. */
async function saveFiles(
  context: ServiceContext,
  reports: SavedReport[],
  workDirectory: string,
): Promise<void> {
  const { database, fileStore } = context;
  try {
    for (const { id, filePath } of reports) await fileStore.moveFile(`${workDirectory}/${id}`, filePath);
    await database.write((connection) => insertSavedReports(connection, reports));
  } catch (error) {
    for (const { id } of reports) await fileStore.deletePath(`${DIRECTORIES.reports}/${id}`);
    throw error;
  }
}

/** Makes the files of `request` and lists them in the Reports tab. A failure or a cancellation leaves none. */
export async function generateReport(
  context: ServiceContext,
  request: ReportRequest,
  { signal, onProgress }: GenerateOptions = {},
): Promise<GeneratedReports> {
  const plan = await context.database.read((connection) => getPlan(context, connection));
  for (const feature of getRequiredFeatures(request)) assertFeatureAllowed(plan, feature);
  validateRequest(request);

  const task = createReportTask(signal, onProgress);
  const source = await loadReportSource(context, request, task.createSubtask(0, LOADING_PROGRESS_SHARE));
  const sources = request.isPerOwner ? splitByOwner(source) : [source];
  assertWithinLimits(sources, await context.fileStore.getFreeBytes());

  const workDirectory = `${DIRECTORIES.temporary}/${context.createId()}`;
  try {
    const result = await writeFiles(
      context,
      sources,
      workDirectory,
      task.createSubtask(LOADING_PROGRESS_SHARE, 1),
    );
    if (result.warnings.length > 0) {
      const photoPaths = getIncludedPhotos(source).map((photo) => photo.filePath);
      const { size } = await getDownloadingFiles(context, photoPaths);
      if (size > 0) result.warnings.unshift(getDownloadingWarning(size));
    }
    await saveFiles(context, result.reports, workDirectory);
    return result;
  } catch (error) {
    if (error instanceof AppError) throw error;
    context.logError(error);
    throw new AppError('reportWriteFailed', `Writing a ${request.format} report failed`, {
      userMessage: 'The file couldn’t be written. Check that the phone has free space, then try again.',
      cause: error,
    });
  } finally {
    await context.fileStore.deletePath(workDirectory).catch(context.logError);
  }
}
