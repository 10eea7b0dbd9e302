import type { Report } from '../../../domain/report/reportModel';
import { getContentSize, getPhotoRowBounds } from '../pageLayout';
import { createCoverBlocks, createSignOffBlocks } from './coverBlocks';
import { getTotalHeight, keepTogether, type HtmlBlock } from './htmlBlock';
import { createOverviewBlocks } from './overviewBlocks';
import { createSectionBlocks } from './sectionBlocks';

/** The sections start on page 2, unless the overview has already run onto it. */
function* createBodyBlocks(report: Report, sectionCount: number): Generator<HtmlBlock> {
  const pageSize = getContentSize(report.paperSize);
  const cover = createCoverBlocks(report, pageSize.width);
  yield* cover;
  let usedHeight = getTotalHeight(cover);
  let startsPage = usedHeight <= pageSize.height;
  for (const block of createOverviewBlocks(report.overview, pageSize, usedHeight)) {
    usedHeight += block.height;
    startsPage = usedHeight <= pageSize.height && startsPage && block.pageBreak !== 'before';
    yield block;
  }
  for (const section of report.sections.slice(0, sectionCount)) {
    for (const block of createSectionBlocks(section, startsPage, getPhotoRowBounds(report.paperSize))) {
      yield startsPage ? { ...block, pageBreak: 'before' } : block;
      startsPage = false;
    }
  }
}

/** Closing empty sections and the signature stay with the block before them, so no page holds only those. */
export function* createDocumentBlocks(report: Report): Generator<HtmlBlock> {
  const sectionCount = report.sections.findLastIndex((section) => section.entries.length > 0) + 1;
  const bounds = getPhotoRowBounds(report.paperSize);
  const ending = [
    ...report.sections
      .slice(sectionCount)
      .flatMap((section) => [...createSectionBlocks(section, false, bounds)]),
    ...createSignOffBlocks(report),
  ];
  let lastBlock: HtmlBlock | undefined;
  for (const block of createBodyBlocks(report, sectionCount)) {
    if (lastBlock) yield lastBlock;
    lastBlock = block;
  }
  if (!lastBlock) return;
  if (lastBlock.pageBreak === 'inside') yield* [lastBlock, ...ending];
  else yield { ...keepTogether([lastBlock, ...ending]), pageBreak: lastBlock.pageBreak };
}
