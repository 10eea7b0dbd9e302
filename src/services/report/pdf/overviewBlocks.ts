import type { Size } from '../../../domain/markup/geometry';
import { REPORT_LABELS, type OverviewField, type ReportFinding } from '../../../domain/report/reportModel';
import { getOverviewColumns, type OverviewColumn } from '../pageLayout';
import { estimateLineCount } from './estimateLineCount';
import {
  createBlock,
  createHeading,
  keepTogether,
  renderBadge,
  renderText,
  type HtmlBlock,
} from './htmlBlock';

const CELL_PADDING = 12;
/** A row that is taller than estimated could end up alone on a page, so doubtful text counts as wrapping. */
const WRAP_MARGIN = 0.96;
/** Left free on each page, for two rows that wrap once more than estimated. */
const RESERVED_HEIGHT = 40;

/** Each row is a table of its own, because WebKit can cut a row of a long table in two. */
function createRow(
  cells: readonly HtmlBlock[],
  columns: readonly OverviewColumn[],
  className: string,
): HtmlBlock {
  const html = cells.map(
    (cell, index) => `<td style="width:${columns[index]?.width ?? 0}px">${cell.html}</td>`,
  );
  return createBlock(
    `<div class="keep"><table class="${className}"><tr>${html.join('')}</tr></table></div>`,
    15 + Math.max(...cells.map((cell) => cell.height)),
  );
}

function createCell(finding: ReportFinding, field: OverviewField, width: number): HtmlBlock {
  const { number, visitName, overviewBadges } = finding;
  if (field === 'number') return createBlock(`<b>${number}</b>`, 19);
  if (field === 'status') {
    const heights = overviewBadges.map(({ label }) => 7 + 15 * estimateLineCount(label, 11.5, width - 31));
    return createBlock(
      overviewBadges.map(renderBadge).join(''),
      heights.reduce((total, height) => total + height, -3),
    );
  }
  const text = createBlock(renderText(finding[field]), 19 * estimateLineCount(finding[field], 12, width));
  if (field !== 'title' || visitName === null) return text;
  return createBlock(
    `${text.html}<div class="small">${renderText(visitName)}</div>`,
    text.height + 17 * estimateLineCount(visitName, 11.5, width),
  );
}

/**
 * WebKit repeats no table header, so this breaks the pages itself and starts each with the header.
 * `coverHeight` is the height of everything above the table.
 */
export function* createOverviewBlocks(
  findings: readonly ReportFinding[],
  pageSize: Size,
  coverHeight: number,
): Generator<HtmlBlock> {
  const columns = getOverviewColumns(findings, pageSize.width);
  const header = createRow(
    columns.map(({ label }) => createBlock(label, 19)),
    columns,
    'row small',
  );
  let usedHeight = coverHeight % pageSize.height;
  for (const [index, finding] of findings.entries()) {
    const cells = columns.map(({ field, width }) =>
      createCell(finding, field, (width - CELL_PADDING) * WRAP_MARGIN),
    );
    const row = createRow(cells, columns, 'row');
    const block = index === 0 ? keepTogether([createHeading(REPORT_LABELS.overview), header, row]) : row;
    usedHeight += block.height;
    if (usedHeight <= pageSize.height - RESERVED_HEIGHT) {
      yield block;
    } else {
      const pageStart = index === 0 ? block : keepTogether([header, row]);
      usedHeight = pageStart.height;
      yield { ...pageStart, pageBreak: 'before' };
    }
  }
}
