import { getTotalHeight, type HtmlBlock } from './htmlBlock';

/** Photos shrink to take one more block only where more than this fraction of the page would stay empty. */
const MAX_EMPTY_FRACTION = 0.15;
/** A page that is filled by shrinking keeps this much free, for a line more than estimated. */
const RESERVED_HEIGHT = 22;

/** Lowers the photos of `blocks` in proportion until they fit `height`. Returns null when they cannot. */
function shrinkBlocks(blocks: readonly HtmlBlock[], height: number): HtmlBlock[] | null {
  const excessHeight = getTotalHeight(blocks) - height;
  const shrinkableHeight = blocks.reduce((total, block) => total + (block.shrinkage?.maxPixels ?? 0), 0);
  if (excessHeight > shrinkableHeight) return null;
  return blocks.map((block) => {
    const { shrinkage, pageBreak } = block;
    if (!shrinkage?.maxPixels) return block;
    const pixels = Math.ceil((shrinkage.maxPixels * excessHeight) / shrinkableHeight);
    return { ...shrinkage.createBlock(pixels), pageBreak, shrinkage: undefined };
  });
}

/** Groups blocks into the pages that the printer is expected to make. Flowing text extends its first page. */
export function paginateBlocks(blocks: readonly HtmlBlock[], pageHeight: number): HtmlBlock[][] {
  const pages: HtmlBlock[][] = [];
  let usedHeight = 0;
  for (const block of blocks) {
    const page = block.pageBreak === 'before' ? undefined : pages.at(-1);
    if (page && (usedHeight + block.height <= pageHeight || block.pageBreak === 'inside')) {
      page.push(block);
      usedHeight += block.height;
      if (usedHeight > pageHeight) usedHeight %= pageHeight;
      continue;
    }
    const leavesGap = usedHeight < pageHeight * (1 - MAX_EMPTY_FRACTION);
    const shrunkPage =
      page && leavesGap ? shrinkBlocks([...page, block], pageHeight - RESERVED_HEIGHT) : null;
    if (shrunkPage) pages.pop();
    pages.push(shrunkPage ?? [block]);
    usedHeight = getTotalHeight(shrunkPage ?? [block]);
  }
  return pages;
}
