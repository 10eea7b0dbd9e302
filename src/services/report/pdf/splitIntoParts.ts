import type { HtmlBlock } from './htmlBlock';

/** Android's WebView refuses about 15 MB of HTML. Each part costs the start of a web view. */
export const MAX_PART_BYTES = 8_000_000;
const MAX_PART_PAGES = 40;
const BASE64_EXPANSION = 4 / 3;

function getInlinedSize(blocks: readonly HtmlBlock[]): number {
  const imageBytes = blocks
    .flatMap((block) => block.images)
    .reduce((total, image) => total + image.byteCount, 0);
  return blocks.reduce((total, block) => total + block.html.length, imageBytes * BASE64_EXPANSION);
}

/** Groups blocks into the pages that the printer is expected to make. Flowing text extends its first page. */
function paginateBlocks(blocks: readonly HtmlBlock[], pageHeight: number): HtmlBlock[][] {
  const pages: HtmlBlock[][] = [];
  let usedHeight = 0;
  for (const block of blocks) {
    const page = pages.at(-1);
    const fitsOnPage = usedHeight + block.height <= pageHeight && block.pageBreak !== 'before';
    if (page && (fitsOnPage || block.pageBreak === 'inside')) {
      page.push(block);
      usedHeight = fitsOnPage ? usedHeight + block.height : (usedHeight + block.height) % pageHeight;
    } else {
      pages.push([block]);
      usedHeight = block.height;
    }
  }
  return pages;
}

/**
 * Each part starts a page, so parts are cut where a page would end anyway. A wrong estimate costs some white
 * space at the cut, and never content: the printer still decides every break within a part.
 */
export function splitIntoParts(blocks: readonly HtmlBlock[], pageHeight: number): HtmlBlock[][] {
  const parts: HtmlBlock[][] = [];
  let partBytes = 0;
  let pageCount = 0;
  for (const page of paginateBlocks(blocks, pageHeight)) {
    const pageBytes = getInlinedSize(page);
    if (parts.length === 0 || partBytes + pageBytes > MAX_PART_BYTES || pageCount >= MAX_PART_PAGES) {
      parts.push([]);
      partBytes = 0;
      pageCount = 0;
    }
    parts.at(-1)?.push(...page);
    partBytes += pageBytes;
    pageCount += 1;
  }
  return parts;
}
