import { formatNumber } from '../../../domain/formatQuantities';
import { fitSize } from '../../../domain/report/photoRows';
import {
  REPORT_LABELS,
  summarizeWarnings,
  type Report,
  type ReportFinding,
  type ReportTotal,
} from '../../../domain/report/reportModel';
import { getOverviewColumnWidths, LOGO_BOUNDS, SIGNATURE_BOUNDS } from '../pageLayout';
import {
  createBlock,
  escapeHtml,
  estimateLineCount,
  keepTogether,
  keepWithFlowingText,
  renderBadge,
  renderImage,
  renderText,
  type HtmlBlock,
} from './htmlBlock';

const CELL_PADDING = 12;

function createHeading(text: string): HtmlBlock {
  return createBlock(`<h2 class="heading">${text}</h2>`, 55);
}

function createLetterhead({ logo, companyName, contactLine, kind }: Report): HtmlBlock {
  const logoSize = logo && fitSize(logo, LOGO_BOUNDS);
  const logoCell = logoSize ? `<td class="fit">${renderImage(logoSize)}</td>` : '';
  const company = `<div class="company">${renderText(companyName ?? kind)}</div>`;
  const contact = contactLine === null ? '' : `<div class="small">${renderText(contactLine)}</div>`;
  const kindCell = companyName === null ? '' : `<td class="fit muted">${kind}</td>`;
  return createBlock(
    `<table class="letterhead"><tr>${logoCell}<td>${company}${contact}</td>${kindCell}</tr></table>`,
    19 + Math.max(logoSize?.height ?? 0, contactLine === null ? 22 : 39),
    logo ? [logo] : [],
  );
}

function createTitle({ title, subtitle, details }: Report, width: number): HtmlBlock {
  const facts = details.map(
    ({ label, value }) =>
      `<div class="fact"><div class="small">${label}</div><b>${renderText(value)}</b></div>`,
  );
  const subtitleHtml = subtitle === null ? '' : `<div class="subtitle">${renderText(subtitle)}</div>`;
  return createBlock(
    `<h1>${renderText(title)}</h1>${subtitleHtml}<div class="facts">${facts.join('')}</div>`,
    42 +
      48 * estimateLineCount(title, 42, width) +
      (subtitle === null ? 0 : 30) +
      50 * Math.ceil(facts.length / 4),
  );
}

function createTotals(totals: readonly ReportTotal[], rowIndex: number): HtmlBlock {
  const cells = totals.map(
    ({ label, tone, count }) => `<td><b class="${tone}">${formatNumber(count)}</b>${label}</td>`,
  );
  return createBlock(
    `<div class="totals keep"><table><tr>${cells.join('')}</tr></table></div>`,
    rowIndex === 0 ? 111 : 99,
  );
}

function createWarning(warnings: readonly string[], width: number): HtmlBlock[] {
  if (warnings.length === 0) return [];
  const text = summarizeWarnings(warnings);
  const height = 30 + 19 * estimateLineCount(text, 13, width - 24);
  return [createBlock(`<div class="warning keep"><p>${escapeHtml(text)}</p></div>`, height)];
}

function createSummary(summary: string | null, width: number): HtmlBlock[] {
  if (summary === null) return [];
  const text = createBlock(`<p>${escapeHtml(summary)}</p>`, 19 * estimateLineCount(summary, 13, width));
  return keepWithFlowingText([createHeading(REPORT_LABELS.summary)], text);
}

/** Each row is a table of its own, because WebKit can cut a row of a long table in two. */
function renderRow(cells: readonly string[], widths: readonly number[], className: string): string {
  const html = cells.map((cell, index) => `<td style="width:${widths[index] ?? 0}px">${cell}</td>`);
  return `<div class="keep"><table class="${className}"><tr>${html.join('')}</tr></table></div>`;
}

function createOverviewRow(finding: ReportFinding, widths: readonly number[]): HtmlBlock {
  const { number, area, title, visitName, owner, due, overviewBadges } = finding;
  const visit = visitName === null ? '' : `<div class="small">${renderText(visitName)}</div>`;
  const cells = [
    `<b>${number}</b>`,
    renderText(area),
    renderText(title) + visit,
    renderText(owner),
    due,
    overviewBadges.map(renderBadge).join(''),
  ];
  const lineCounts = [number, area, visitName === null ? title : `${title}\n${visitName}`, owner].map(
    (text, index) => estimateLineCount(text, 12, (widths[index] ?? 0) - CELL_PADDING),
  );
  return createBlock(
    renderRow(cells, widths, 'row'),
    15 + Math.max(19 * Math.max(...lineCounts), 22 * overviewBadges.length - 3),
  );
}

function* createOverview(findings: readonly ReportFinding[], width: number): Generator<HtmlBlock> {
  const widths = getOverviewColumnWidths(width);
  const header = createBlock(renderRow(REPORT_LABELS.overviewColumns, widths, 'row small'), 32);
  for (const [index, finding] of findings.entries()) {
    const row = createOverviewRow(finding, widths);
    yield index === 0 ? keepTogether([createHeading(REPORT_LABELS.overview), header, row]) : row;
  }
}

export function* createCoverBlocks(report: Report, width: number): Generator<HtmlBlock> {
  yield createLetterhead(report);
  yield createTitle(report, width);
  yield* report.totalRows.map(createTotals);
  yield* createWarning(report.warnings, width);
  yield* createSummary(report.summary, width);
  yield* createOverview(report.overview, width);
}

export function createSignOffBlocks({ signOff }: Report): HtmlBlock[] {
  if (signOff === null) return [];
  const size = fitSize(signOff.signature, SIGNATURE_BOUNDS);
  const lines = signOff.lines.map((line) => `<div>${renderText(line)}</div>`);
  const signature = createBlock(
    `${renderImage(size)}<div class="sign-off">${lines.join('')}</div>`,
    size.height + 9 + 19 * lines.length,
    [signOff.signature],
  );
  return [keepTogether([createHeading(REPORT_LABELS.signOff), signature])];
}
