import { formatNumber } from '../../../domain/formatQuantities';
import { fitSize } from '../../../domain/report/photoRows';
import {
  REPORT_LABELS,
  summarizeWarnings,
  type Report,
  type ReportTotal,
} from '../../../domain/report/reportModel';
import { LOGO_BOUNDS, SIGNATURE_BOUNDS } from '../pageLayout';
import { estimateLineCount } from './estimateLineCount';
import {
  createBlock,
  createHeading,
  escapeHtml,
  keepTogether,
  keepWithFlowingText,
  renderImage,
  renderText,
  type HtmlBlock,
} from './htmlBlock';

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
  const factLineCount = Math.max(
    ...details.map(({ value }) => estimateLineCount(value, 13.5, width / 4 - 12)),
  );
  return createBlock(
    `<h1>${renderText(title)}</h1>${subtitleHtml}<div class="facts">${facts.join('')}</div>`,
    42 +
      48 * estimateLineCount(title, 42, width) +
      (subtitle === null ? 0 : 30) +
      (31 + 19 * factLineCount) * Math.ceil(facts.length / 4),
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

/** Returns everything above the overview. */
export function createCoverBlocks(report: Report, width: number): HtmlBlock[] {
  return [
    createLetterhead(report),
    createTitle(report, width),
    ...report.totalRows.map(createTotals),
    ...createWarning(report.warnings, width),
    ...createSummary(report.summary, width),
  ];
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
