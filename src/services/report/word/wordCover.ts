import {
  AlignmentType,
  HeadingLevel,
  Paragraph,
  TableCell,
  TableRow,
  VerticalAlignTable,
  type ParagraphChild,
} from 'docx';

import { colors } from '../../../constants/theme';
import { formatNumber } from '../../../domain/formatQuantities';
import { fitSize } from '../../../domain/report/photoRows';
import {
  REPORT_LABELS,
  summarizeWarnings,
  type OverviewField,
  type Report,
  type ReportFinding,
  type ReportTotal,
} from '../../../domain/report/reportModel';
import { getToneColors, LOGO_BOUNDS, SIGNATURE_BOUNDS, type OverviewColumn } from '../pageLayout';
import {
  createBadgeRuns,
  createBorder,
  createImageRun,
  createRuns,
  createShading,
  createTable,
  toWordColor,
  type WordBlock,
} from './wordElements';

const FACTS_PER_ROW = 4;
const KIND_WIDTH = 150;
const LOGO_GAP = 12;
const MUTED = { color: toWordColor(colors.textSecondary) };

/** Word merges tables that touch, so a small paragraph separates them. */
function createSpacer(): Paragraph {
  return new Paragraph({ spacing: { line: 160, lineRule: 'exact' } });
}

function createLetterhead({ logo, companyName, contactLine, kind }: Report, width: number): WordBlock {
  const createCell = (children: Paragraph[]): TableCell =>
    new TableCell({
      children,
      verticalAlign: VerticalAlignTable.CENTER,
      margins: { bottom: 200 },
      borders: { bottom: createBorder(colors.brand, 18) },
    });
  const cells = [
    createCell([
      new Paragraph({ children: createRuns(companyName ?? kind, { bold: true, size: 26 }) }),
      ...(contactLine === null
        ? []
        : [new Paragraph({ style: 'Caption', children: createRuns(contactLine) })]),
    ]),
    createCell([
      new Paragraph({
        alignment: AlignmentType.RIGHT,
        children: createRuns(companyName === null ? '' : kind, MUTED),
      }),
    ]),
  ];
  if (logo === null)
    return createTable([new TableRow({ children: cells })], [width - KIND_WIDTH, KIND_WIDTH]);
  const logoSize = fitSize(logo, LOGO_BOUNDS);
  const logoWidth = logoSize.width + LOGO_GAP;
  const logoCell = createCell([new Paragraph({ children: [createImageRun(logo, logoSize, 'Logo')] })]);
  return createTable(
    [new TableRow({ children: [logoCell, ...cells] })],
    [logoWidth, width - logoWidth - KIND_WIDTH, KIND_WIDTH],
  );
}

function createFacts(details: Report['details'], width: number): WordBlock {
  const rows = Array.from({ length: Math.ceil(details.length / FACTS_PER_ROW) }, (_row, rowIndex) => {
    const children = Array.from({ length: FACTS_PER_ROW }, (_cell, columnIndex) => {
      const { label = '', value = '' } = details[rowIndex * FACTS_PER_ROW + columnIndex] ?? {};
      return new TableCell({
        children: [
          new Paragraph({ style: 'Caption', text: label }),
          new Paragraph({ children: createRuns(value, { bold: true }) }),
        ],
      });
    });
    return new TableRow({ children });
  });
  return createTable(rows, Array<number>(FACTS_PER_ROW).fill(width / FACTS_PER_ROW), {
    horizontal: 0,
    vertical: 110,
  });
}

function createTotals(totals: readonly ReportTotal[], width: number): WordBlock[] {
  const children = totals.map(({ label, tone, count }) => {
    const countRuns = createRuns(formatNumber(count), {
      bold: true,
      size: 48,
      color: toWordColor(getToneColors(tone).text),
    });
    return new TableCell({
      shading: createShading(colors.brandTintLight),
      children: [countRuns, createRuns(label)].map(
        (runs) => new Paragraph({ alignment: AlignmentType.CENTER, children: runs }),
      ),
    });
  });
  const widths = totals.map(() => width / totals.length);
  return [
    createSpacer(),
    createTable([new TableRow({ children, cantSplit: true })], widths, { horizontal: 60, vertical: 200 }),
  ];
}

/** Returns everything above the rows of the overview table. */
export function createCover(report: Report, width: number): WordBlock[] {
  const { title, subtitle, details, totalRows, warnings, summary } = report;
  const blocks = [
    createLetterhead(report, width),
    new Paragraph({ heading: HeadingLevel.TITLE, children: createRuns(title) }),
  ];
  if (subtitle !== null) blocks.push(new Paragraph({ style: 'Subtitle', children: createRuns(subtitle) }));
  blocks.push(createFacts(details, width), ...totalRows.flatMap((totals) => createTotals(totals, width)));
  if (warnings.length > 0)
    blocks.push(new Paragraph({ style: 'Warning', children: createRuns(summarizeWarnings(warnings)) }));
  if (summary !== null) {
    blocks.push(
      new Paragraph({ heading: HeadingLevel.HEADING_1, text: REPORT_LABELS.summary }),
      new Paragraph({ style: 'BodyText', children: createRuns(summary) }),
    );
  }
  if (report.overview.length > 0)
    blocks.push(new Paragraph({ heading: HeadingLevel.HEADING_1, text: REPORT_LABELS.overview }));
  return blocks;
}

function createOverviewRow(cells: ParagraphChild[][], isHeader = false): TableRow {
  const borders = { bottom: createBorder(colors.border, 4) };
  return new TableRow({
    cantSplit: true,
    tableHeader: isHeader || undefined,
    children: cells.map(
      (children) =>
        new TableCell({
          borders,
          children: [new Paragraph({ style: 'TableText', keepNext: isHeader || undefined, children })],
        }),
    ),
  });
}

function createOverviewCell(finding: ReportFinding, field: OverviewField): ParagraphChild[] {
  const { number, title, visitName, overviewBadges } = finding;
  switch (field) {
    case 'number':
      return createRuns(number, { bold: true });
    case 'title':
      return [...createRuns(title), ...createRuns(visitName === null ? '' : `\n${visitName}`, MUTED)];
    case 'status':
      return overviewBadges.flatMap((badge, index) => [
        ...createRuns(index === 0 ? '' : '\n'),
        ...createBadgeRuns(badge),
      ]);
    default:
      return createRuns(finding[field]);
  }
}

/** Returns a run of the overview's rows. Consecutive runs form one table, whose header repeats on each page. */
export function createOverviewTable(
  findings: readonly ReportFinding[],
  hasHeader: boolean,
  columns: readonly OverviewColumn[],
): WordBlock {
  const headerCells = columns.map(({ label }) => createRuns(label, { ...MUTED, bold: true }));
  const rows = findings.map((finding) =>
    createOverviewRow(columns.map(({ field }) => createOverviewCell(finding, field))),
  );
  return createTable(
    hasHeader ? [createOverviewRow(headerCells, true), ...rows] : rows,
    columns.map(({ width }) => width),
    { horizontal: 70, vertical: 100 },
  );
}

export function createSignOff({ signOff }: Report): WordBlock[] {
  if (signOff === null) return [];
  const signature = createImageRun(
    signOff.signature,
    fitSize(signOff.signature, SIGNATURE_BOUNDS),
    'Signature',
  );
  return [
    new Paragraph({ heading: HeadingLevel.HEADING_1, text: REPORT_LABELS.signOff }),
    new Paragraph({ style: 'Photos', keepNext: true, children: [signature] }),
    new Paragraph({ style: 'BodyText', keepLines: true, children: createRuns(signOff.lines.join('\n')) }),
  ];
}
