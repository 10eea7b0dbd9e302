import type { ReportImage } from '../../../domain/report/reportModel';
import type { HtmlBlock } from './htmlBlock';

/** Android's WebView refuses about 15 MB of HTML. Each part costs the start of a web view. */
export const MAX_PART_BYTES = 8_000_000;
/** A part can be neither cancelled nor reported as progress while it prints. */
const MAX_PART_PAGES = 60;
const BASE64_EXPANSION = 4 / 3;

/**
 * Each part starts a page, so parts are cut where a page would end anyway. A wrong estimate costs some white
 * space at the cut, and never content: the printer still decides every break within a part.
 */
export function splitIntoParts(
  pages: readonly HtmlBlock[][],
  isInlined: (image: ReportImage) => boolean,
): HtmlBlock[][] {
  const parts: HtmlBlock[][] = [];
  let partBytes = 0;
  let pageCount = 0;
  for (const page of pages) {
    const images = page.flatMap((block) => block.images).filter(isInlined);
    const imageBytes = images.reduce((total, image) => total + image.byteCount, 0);
    const pageBytes = page.reduce((total, block) => total + block.html.length, imageBytes * BASE64_EXPANSION);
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
