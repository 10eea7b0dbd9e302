import { formatNumber } from '../../../domain/formatQuantities';
import type { Size } from '../../../domain/markup/geometry';
import {
  arrangePhotoRows,
  shrinkPhotoRow,
  type PhotoCell,
  type PhotoRow,
} from '../../../domain/report/photoRows';
import {
  describeMissingImage,
  REPORT_LABELS,
  type ReportFinding,
  type ReportParagraph,
  type SectionContent,
} from '../../../domain/report/reportModel';
import { estimateLineCount } from './estimateLineCount';
import {
  createBlock,
  escapeHtml,
  keepTogether,
  keepWithFlowingText,
  renderBadge,
  renderImage,
  renderText,
  type HtmlBlock,
} from './htmlBlock';

/** Text up to this height stays on one page with its title and first photos. */
const MAX_UNBROKEN_TEXT_HEIGHT = 220;
const NUMBER_WIDTH = 48;
const BADGE_WIDTH = 84;
/** To fill a page, a row of photos may shrink to this fraction of its greatest height. */
const MIN_PHOTO_SCALE = 0.7;

function createHead({ number, title, badges, details }: ReportFinding, width: number): HtmlBlock {
  const titleLineCount = estimateLineCount(title, 15.5, width - NUMBER_WIDTH - BADGE_WIDTH * badges.length);
  return createBlock(
    `<table class="finding"><tr><td class="fit"><span class="number">${number}</span></td>` +
      `<td><h3>${renderText(title)}</h3></td><td class="fit">${badges.map(renderBadge).join('')}</td></tr></table>` +
      `<div class="details small">${details.map(renderText).join(' · ')}</div>`,
    16 + 22 * titleLineCount + 17 * estimateLineCount(details.join(' · '), 11.5, width),
  );
}

function renderParagraph({ label, tone, text }: ReportParagraph): string {
  if (label === null) return `<p class="text">${escapeHtml(text)}</p>`;
  const labelHtml = tone === null ? `<span class="muted">${label}</span>` : `<b class="${tone}">${label}</b>`;
  return `<p class="text">${labelHtml} ${renderText(text)}</p>`;
}

function createText(paragraphs: readonly ReportParagraph[], width: number): HtmlBlock {
  const heights = paragraphs.map(
    ({ label, text }) => 4 + 19 * estimateLineCount(`${label ?? ''}${text}`, 13, width),
  );
  return createBlock(
    paragraphs.map(renderParagraph).join(''),
    heights.reduce((total, height) => total + height, 0),
  );
}

function renderPhotoCell(cell: PhotoCell): string {
  const { photo, width, height } = cell;
  const caption = photo.caption === null ? '' : `<div class="small">${photo.caption}</div>`;
  const content = photo.image
    ? renderImage(cell)
    : `<div class="missing" style="width:${width}px;height:${height}px">${escapeHtml(describeMissingImage(photo.description))}</div>`;
  return `<td>${caption}${content}</td>`;
}

function createPhotoRow({ isComparison, cells, height }: PhotoRow): HtmlBlock {
  return createBlock(
    `<table class="photos${isComparison ? ' comparison' : ''}"><tr>${cells.map(renderPhotoCell).join('')}</tr></table>`,
    height + (cells.some((cell) => cell.photo.caption !== null) ? 27 : 7),
    cells.flatMap((cell) => cell.photo.image ?? []),
  );
}

function createLabelledRow(row: PhotoRow): HtmlBlock {
  return keepTogether([
    createBlock(`<div class="row-label small">${row.label}</div>`, 24),
    createPhotoRow(row),
  ]);
}

function addBottomBorder(block: HtmlBlock): HtmlBlock {
  const divided = createBlock(`<div class="divided">${block.html}</div>`, block.height + 13, block.images);
  return block.pageBreak === 'inside' ? { ...block, ...divided } : keepTogether([divided]);
}

function appendDivider(blocks: readonly HtmlBlock[]): HtmlBlock[] {
  return [...blocks.slice(0, -1), ...blocks.slice(-1).map(addBottomBorder)];
}

/** `lead` is the section bar above a first finding, which must stay on its page. */
function createFindingBlocks(finding: ReportFinding, lead: HtmlBlock[], bounds: Size): HtmlBlock[] {
  const heading = [...lead, createHead(finding, bounds.width)];
  const text = createText(finding.paragraphs, bounds.width);
  const rows = arrangePhotoRows(finding, bounds);
  if (text.height > MAX_UNBROKEN_TEXT_HEIGHT) {
    return appendDivider([...keepWithFlowingText(heading, text), ...rows.map(createLabelledRow)]);
  }
  const [firstRow, ...otherRows] = rows;
  if (!firstRow) return appendDivider([keepTogether([...heading, text])]);

  const createFirstBlock = (pixels: number): HtmlBlock => {
    const block = keepTogether([...heading, text, createPhotoRow(shrinkPhotoRow(firstRow, pixels))]);
    return otherRows.length === 0 ? addBottomBorder(block) : block;
  };
  // Before and after photos are compared in detail, so they keep their size.
  const maxPixels = firstRow.isComparison
    ? 0
    : Math.max(0, firstRow.height - bounds.height * MIN_PHOTO_SCALE);
  return [
    { ...createFirstBlock(0), shrinkage: { maxPixels, createBlock: createFirstBlock } },
    ...appendDivider(otherRows.map(createLabelledRow)),
  ];
}

function createReference(
  { number, title, visitName }: ReportFinding,
  reference: string,
  width: number,
): HtmlBlock {
  const visit = visitName === null ? '' : ` <span class="muted">· ${renderText(visitName)}</span>`;
  return createBlock(
    `<table class="reference"><tr><td class="fit"><b>${number}</b></td><td>${renderText(title)}${visit}</td>` +
      `<td class="fit small">${reference}</td></tr></table>`,
    17 + 19 * estimateLineCount(title + (visitName ?? ''), 13, width - 200),
  );
}

/** `bounds` is the largest size of a row of photos. */
export function* createSectionBlocks(
  { title, tone, entries }: SectionContent,
  startsPage: boolean,
  bounds: Size,
): Generator<HtmlBlock> {
  const bar = createBlock(
    `<div class="section${startsPage ? ' first' : ''}"><div class="bar ${tone}"><table><tr><td><h2>${title}</h2></td>` +
      `<td class="fit">${formatNumber(entries.length)}</td></tr></table></div></div>`,
    startsPage ? 44 : 68,
  );
  if (entries.length === 0) {
    yield keepTogether([bar, createBlock(`<div class="none">${REPORT_LABELS.emptySection}</div>`, 33)]);
  }
  for (const [index, { finding, reference }] of entries.entries()) {
    const lead = index === 0 ? [bar] : [];
    yield* reference === null
      ? createFindingBlocks(finding, lead, bounds)
      : [keepTogether([...lead, createReference(finding, reference, bounds.width)])];
  }
}
