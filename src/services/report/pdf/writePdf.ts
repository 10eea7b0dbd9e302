import type { Report } from '../../../domain/report/reportModel';
import type { ServiceContext } from '../../ServiceContext';
import { getContentSize } from '../pageLayout';
import type { ReportTask } from '../ReportTask';
import type { WriteOptions } from '../ReportWriter';
import { createDocumentBlocks } from './documentBlocks';
import type { HtmlBlock } from './htmlBlock';
import { paginateBlocks } from './paginateBlocks';
import { createPdfJoiner } from './PdfJoiner';
import { PlaceholderMissingError } from './photoPlaceholder';
import { printBlocks, type PlaceholderPredicate } from './printBlocks';
import { splitIntoParts } from './splitIntoParts';

const BLOCKS_PER_CHECKPOINT = 50;

async function writePages(
  context: ServiceContext,
  report: Report,
  pages: readonly HtmlBlock[][],
  { outputPath, task, usesPlaceholder }: WriteOptions & { usesPlaceholder: PlaceholderPredicate },
): Promise<void> {
  const { fileStore } = context;
  const parts = splitIntoParts(pages, (image) => !usesPlaceholder(image));
  const joiner = createPdfJoiner(fileStore, outputPath);
  const partPath = `${outputPath}.part`;
  const createPartTask = (index: number, start: number, end: number): ReportTask =>
    task.createSubtask((index + start) / parts.length, (index + end) / parts.length);
  let joinPreviousPart = (): Promise<void> => Promise.resolve();

  // The web view prints in another process. Meanwhile the previous part is joined and this one's photos stored.
  for (const [index, blocks] of parts.entries()) {
    const photos = blocks.flatMap((block) => block.images).filter(usesPlaceholder);
    const printing = printBlocks(context, report, blocks, usesPlaceholder);
    const storing = joinPreviousPart().then(() =>
      joiner.appendPhotos(
        photos.map((photo) => photo.filePath),
        createPartTask(index, 0, 0.6),
      ),
    );
    // When one fails, the other must end, and a printed file must reach the work directory to be deleted.
    await Promise.allSettled([printing, storing]);
    await fileStore.moveFromUri(await printing, partPath);
    const photoRefs = await storing;
    await task.checkpoint((index + 0.8) / parts.length);
    joinPreviousPart = () => joiner.appendPart(partPath, photoRefs, createPartTask(index, 0.8, 1));
  }
  await joinPreviousPart();
  await joiner.finish({ title: report.title, author: report.author, createdAt: context.clock.getTime() });
}

export async function writePdf(
  context: ServiceContext,
  report: Report,
  options: WriteOptions,
): Promise<void> {
  const blocks: HtmlBlock[] = [];
  for (const block of createDocumentBlocks(report)) {
    if (blocks.push(block) % BLOCKS_PER_CHECKPOINT === 0) await options.task.checkpoint(0);
  }
  const pages = paginateBlocks(blocks, getContentSize(report.paperSize).height);
  const isPhoto: PlaceholderPredicate = (image) =>
    image !== report.logo && image !== report.signOff?.signature;
  try {
    await writePages(context, report, pages, { ...options, usesPlaceholder: isPhoto });
  } catch (error) {
    if (!(error instanceof PlaceholderMissingError)) throw error;
    // No platform promises to keep an image's size in pixels. Inlined photos are slower and always print.
    context.logError(error);
    await context.fileStore.deletePath(options.outputPath);
    await writePages(context, report, pages, { ...options, usesPlaceholder: () => false });
  }
}
