import { buildReport } from '../../domain/report/buildReport';
import { buildReportFinding } from '../../domain/report/buildReportFinding';
import type { ReportFinding } from '../../domain/report/reportModel';
import { getIncludedFindings, type ReportSource, type SourceFinding } from '../../domain/report/reportSource';
import type { ServiceContext } from '../ServiceContext';
import { prepareImages } from './prepareImages';
import type { ReportWriter, WriteOptions } from './ReportWriter';

/** The share of the progress bar for photos. Email-size copies already exist, and high ones are rendered now. */
const PHOTO_PROGRESS_SHARES = { email: 0.1, high: 0.7 };

/** Each format's library loads on first use. */
async function loadWriter(format: 'pdf' | 'docx'): Promise<ReportWriter> {
  return format === 'pdf'
    ? (await import('./pdf/writePdf')).writePdf
    : (await import('./word/writeWord')).writeWord;
}

/** Writes one file, and returns a sentence for each image that it could not include. */
export async function writeReportFile(
  context: ServiceContext,
  source: ReportSource,
  { outputPath, task }: WriteOptions,
): Promise<string[]> {
  const { format, photoQuality } = source.request;
  if (format === 'csv') {
    const { writeCsv } = await import('./writeCsv');
    await writeCsv(context, source.findings, { outputPath, task });
    return [];
  }
  const photoShare = PHOTO_PROGRESS_SHARES[photoQuality];
  const images = await prepareImages(context, source, task.createSubtask(0, photoShare));
  const options = { locale: context.getLocale(), images };
  const findings = new Map<SourceFinding, ReportFinding>();
  for (const finding of getIncludedFindings(source)) {
    await task.checkpoint(photoShare);
    findings.set(finding, buildReportFinding(finding, source, options));
  }
  const report = buildReport(source, findings, options);
  const writeReport = await loadWriter(format);
  await writeReport(context, report, { outputPath, task: task.createSubtask(photoShare, 1) });
  return report.warnings;
}
