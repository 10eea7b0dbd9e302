import { AppError } from '../../../domain/errors';
import type { Report, ReportImage } from '../../../domain/report/reportModel';
import type { ServiceContext } from '../../ServiceContext';
import { createBufferedFile } from '../BufferedFile';
import { getContentSize, getPhotoRowBounds, PAGE_MARGINS } from '../pageLayout';
import type { ReportTask } from '../ReportTask';
import type { WriteOptions } from '../ReportWriter';
import { createCoverBlocks, createSignOffBlocks } from './coverBlocks';
import { inlineImages, type HtmlBlock } from './htmlBlock';
import { createPdfJoiner } from './PdfJoiner';
import { createSectionBlocks } from './sectionBlocks';
import { splitIntoParts } from './splitIntoParts';
import { createStylesheet } from './stylesheet';

const BLOCKS_PER_CHECKPOINT = 100;

/** The sections start on page 2, unless the overview has already run onto it. */
function* createBlocks(report: Report): Generator<HtmlBlock> {
  const { width, height } = getContentSize(report.paperSize);
  let coverHeight = 0;
  for (const block of createCoverBlocks(report, width)) {
    coverHeight += block.height;
    yield block;
  }
  let startsPage = coverHeight <= height;
  for (const section of report.sections) {
    for (const block of createSectionBlocks(section, startsPage, getPhotoRowBounds(report.paperSize))) {
      yield startsPage ? { ...block, pageBreak: 'before' } : block;
      startsPage = false;
    }
  }
  yield* createSignOffBlocks(report);
}

async function readDataUri({ fileStore }: ServiceContext, { filePath }: ReportImage): Promise<string> {
  return `data:image/${filePath.endsWith('.png') ? 'png' : 'jpeg'};base64,${await fileStore.readBase64(filePath)}`;
}

async function renderPart(
  context: ServiceContext,
  head: string,
  blocks: readonly HtmlBlock[],
  task: ReportTask,
): Promise<string> {
  const fragments: string[] = [];
  for (const [index, block] of blocks.entries()) {
    await task.checkpoint(index / blocks.length);
    const html = inlineImages(
      block.html,
      await Promise.all(block.images.map((image) => readDataUri(context, image))),
    );
    // A part starts a page already, and WebKit would add a blank one.
    fragments.push(block.pageBreak === 'before' && index > 0 ? `<div class="new-page">${html}</div>` : html);
  }
  return `<!DOCTYPE html><html><head>${head}</head><body>${fragments.join('')}</body></html>`;
}

async function printPart(context: ServiceContext, report: Report, html: string): Promise<string> {
  try {
    return await context.printer.printHtml({ html, paperSize: report.paperSize, margins: PAGE_MARGINS });
  } catch (error) {
    context.logError(error);
    throw new AppError('printFailed', `Printing ${html.length} characters of HTML failed`, {
      userMessage: 'The phone couldn’t lay out the PDF. Close other apps and try again.',
      cause: error,
    });
  }
}

export async function writePdf(
  context: ServiceContext,
  report: Report,
  { outputPath, task }: WriteOptions,
): Promise<void> {
  const { fileStore } = context;
  const { width, height } = getContentSize(report.paperSize);
  const head = `<meta charset="utf-8"><style>${createStylesheet(width, await context.loadReportFonts())}</style>`;
  const blocks: HtmlBlock[] = [];
  for (const block of createBlocks(report)) {
    if (blocks.push(block) % BLOCKS_PER_CHECKPOINT === 0) await task.checkpoint(0);
  }
  const parts = splitIntoParts(blocks, height);
  const joiner = createPdfJoiner(createBufferedFile(fileStore, outputPath));
  const partPath = `${outputPath}.part`;

  function renderDocument(index: number): Promise<string> {
    const partTask = task.createSubtask(index / (parts.length + 1), (index + 1) / (parts.length + 1));
    return renderPart(context, head, parts[index] ?? [], partTask);
  }

  async function joinPrintedPart(): Promise<void> {
    await joiner.appendPart(await fileStore.readBytes(partPath));
  }

  // The web view prints in another process, so the previous part is joined and the next one read meanwhile.
  let html = await renderDocument(0);
  for (const index of parts.keys()) {
    const printing = printPart(context, report, html);
    const rendering = (index > 0 ? joinPrintedPart() : Promise.resolve()).then(() =>
      renderDocument(index + 1),
    );
    // When one fails, the other must end before the work directory is deleted.
    await Promise.allSettled([printing, rendering]);
    await fileStore.moveFromUri(await printing, partPath);
    html = await rendering;
  }
  await joinPrintedPart();
  await joiner.finish({ title: report.title, author: report.author, createdAt: context.clock.getTime() });
}
