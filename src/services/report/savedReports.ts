import { DIRECTORIES } from '../../constants/directories';
import { deleteSavedReport } from '../../db/queries/savedReports';
import { AppError } from '../../domain/errors';
import type { ReportFormat } from '../../domain/records';
import type { SavedReport } from '../../domain/report/savedReport';
import type { ServiceContext } from '../ServiceContext';

const MIME_TYPES: Record<ReportFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  csv: 'text/csv',
};

export async function shareReport(
  { fileStore, shareSheet }: ServiceContext,
  { filePath, format }: SavedReport,
): Promise<void> {
  if ((await fileStore.getFileSize(filePath)) === null) {
    throw new AppError('reportFileMissing', `Report file "${filePath}" does not exist`, {
      userMessage: 'This file is no longer on the phone. Generate the report again.',
    });
  }
  await shareSheet.shareFile({
    uri: fileStore.getUri(filePath),
    fileName: filePath.slice(filePath.lastIndexOf('/') + 1),
    mimeType: MIME_TYPES[format],
  });
}

/** The file goes first: a row without a file can be deleted again, but a file without a row is invisible. */
export async function deleteReport(
  { database, fileStore }: ServiceContext,
  { id }: SavedReport,
): Promise<void> {
  await fileStore.deletePath(`${DIRECTORIES.reports}/${id}`);
  await database.write((connection) => deleteSavedReport(connection, id));
}
