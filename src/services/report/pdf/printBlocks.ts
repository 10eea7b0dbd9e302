import { AppError } from '../../../domain/errors';
import type { Report, ReportImage } from '../../../domain/report/reportModel';
import type { ServiceContext } from '../../ServiceContext';
import { getContentSize, PAGE_MARGINS } from '../pageLayout';
import { inlineImages, type HtmlBlock } from './htmlBlock';
import { createPhotoPlaceholder } from './photoPlaceholder';
import { createStylesheet } from './stylesheet';

/** Whether the printer gets a placeholder for `image`, and not its bytes. */
export type PlaceholderPredicate = (image: ReportImage) => boolean;

async function readDataUri({ fileStore }: ServiceContext, { filePath }: ReportImage): Promise<string> {
  return `data:image/${filePath.endsWith('.png') ? 'png' : 'jpeg'};base64,${await fileStore.readBase64(filePath)}`;
}

/** Returns the URI of the PDF. Placeholders are numbered from 0, in the order of the blocks' images. */
export async function printBlocks(
  context: ServiceContext,
  { paperSize }: Report,
  blocks: readonly HtmlBlock[],
  usesPlaceholder: PlaceholderPredicate,
): Promise<string> {
  const dataUris: string[] = [];
  let placeholderCount = 0;
  for (const image of blocks.flatMap((block) => block.images)) {
    dataUris.push(
      usesPlaceholder(image) ? createPhotoPlaceholder(placeholderCount++) : await readDataUri(context, image),
    );
  }
  // A part starts a page already, and WebKit would add a blank one.
  const fragments = blocks.map(({ html, pageBreak }, index) =>
    pageBreak === 'before' && index > 0 ? `<div class="new-page">${html}</div>` : html,
  );
  const stylesheet = createStylesheet(getContentSize(paperSize).width, await context.loadReportFonts());
  const html =
    `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${stylesheet}</style></head>` +
    `<body>${inlineImages(fragments.join(''), dataUris)}</body></html>`;
  try {
    return await context.printer.printHtml({ html, paperSize, margins: PAGE_MARGINS });
  } catch (error) {
    context.logError(error);
    throw new AppError('printFailed', `Printing ${html.length} characters of HTML failed`, {
      userMessage: 'The phone couldn’t lay out the PDF. Close other apps and try again.',
      cause: error,
    });
  }
}
