import {
  HeadingLevel,
  Paragraph,
  Tab,
  TableCell,
  TableRow,
  TabStopType,
  TextRun,
  type ParagraphChild,
} from 'docx';

import { colors } from '../../../constants/theme';
import { formatNumber } from '../../../domain/formatQuantities';
import type { Size } from '../../../domain/markup/geometry';
import { arrangePhotoRows, PHOTO_GAP, type PhotoCell, type PhotoRow } from '../../../domain/report/photoRows';
import {
  describeMissingImage,
  REPORT_LABELS,
  type ReportFinding,
  type ReportParagraph,
  type SectionContent,
  type SectionEntry,
} from '../../../domain/report/reportModel';
import { getToneColors } from '../pageLayout';
import {
  createBadgeRuns,
  createBorder,
  createImageRun,
  createRuns,
  createShading,
  createTable,
  toWordColor,
  TWIPS_PER_PIXEL,
  type WordBlock,
} from './wordElements';

/** Longer text may break across pages, and so is not tied to the photos below it. */
const MAX_UNBROKEN_TEXT_LENGTH = 1000;
const BAR_INDENT = 220;
const MUTED = { color: toWordColor(colors.textSecondary) };

function createTab(): TextRun {
  return new TextRun({ children: [new Tab()] });
}

export function createSectionHeading(
  { title, tone, entries }: SectionContent,
  startsPage: boolean,
  width: number,
): WordBlock[] {
  const padding = createBorder(colors.brandTintLight, 4, 6);
  const heading = new Paragraph({
    heading: HeadingLevel.HEADING_1,
    pageBreakBefore: startsPage || undefined,
    shading: createShading(colors.brandTintLight),
    border: { top: padding, left: createBorder(getToneColors(tone).stripe, 30, 8), bottom: padding },
    indent: { left: BAR_INDENT },
    spacing: startsPage ? { before: 0 } : undefined,
    tabStops: [{ type: TabStopType.RIGHT, position: width * TWIPS_PER_PIXEL - BAR_INDENT }],
    children: [
      new TextRun(title),
      createTab(),
      new TextRun({ text: formatNumber(entries.length), size: 22 }),
    ],
  });
  if (entries.length > 0) return [heading];
  return [
    heading,
    new Paragraph({ style: 'Reference', children: createRuns(REPORT_LABELS.emptySection, MUTED) }),
  ];
}

function createTextParagraph({ label, tone, text }: ReportParagraph, keepNext: boolean): Paragraph {
  const labelOptions = tone === null ? MUTED : { bold: true, color: toWordColor(getToneColors(tone).text) };
  const labelRuns = label === null ? [] : createRuns(`${label} `, labelOptions);
  return new Paragraph({ style: 'BodyText', keepNext, children: [...labelRuns, ...createRuns(text)] });
}

function createPhotoCell(cell: PhotoCell): TableCell {
  const { caption, description, image } = cell.photo;
  const children: ParagraphChild[] = image
    ? [createImageRun(image, cell, description)]
    : createRuns(describeMissingImage(description), MUTED);
  const captions =
    caption === null
      ? []
      : [new Paragraph({ style: 'Caption', children: createRuns(caption, { bold: true }) })];
  return new TableCell({ children: [...captions, new Paragraph({ style: 'Photos', children })] });
}

/** Each photo has its own cell, so that a client can replace or delete one without moving the others. */
function createPhotoRow({ cells, isComparison }: PhotoRow, width: number): WordBlock {
  const widths = cells.map((cell, index) => {
    const gap = index < cells.length - 1 ? PHOTO_GAP : 0;
    return gap + (isComparison ? (width - PHOTO_GAP) / 2 : cell.width);
  });
  return createTable([new TableRow({ cantSplit: true, children: cells.map(createPhotoCell) })], widths);
}

function createFinding(finding: ReportFinding, isFirst: boolean, bounds: Size): WordBlock[] {
  const { number, title, badges, details, paragraphs } = finding;
  const rows = arrangePhotoRows(finding, bounds);
  const textLength = paragraphs.reduce((total, { text }) => total + text.length, 0);
  const keepsTextWithPhotos = rows.length > 0 && textLength <= MAX_UNBROKEN_TEXT_LENGTH;
  const numberOptions = { color: toWordColor(colors.onDark), shading: createShading(colors.brand) };
  return [
    new Paragraph({
      heading: HeadingLevel.HEADING_2,
      border: isFirst ? undefined : { top: createBorder(colors.border, 4, 8) },
      children: [...createRuns(`\u00a0${number}\u00a0`, numberOptions), ...createRuns(` ${title}`)],
    }),
    new Paragraph({
      style: 'Caption',
      keepNext: rows.length + paragraphs.length > 0,
      children: [
        ...badges.flatMap((badge) => [...createBadgeRuns(badge), new TextRun('  ')]),
        ...details.flatMap((detail, index) => createRuns(index === 0 ? detail : ` · ${detail}`)),
      ],
    }),
    ...paragraphs.map((paragraph) => createTextParagraph(paragraph, keepsTextWithPhotos)),
    ...rows.flatMap((row, index) => [
      ...(index === 0 ? [] : [new Paragraph({ style: 'Caption', keepNext: true, text: row.label })]),
      createPhotoRow(row, bounds.width),
    ]),
  ];
}

/** `bounds` is the largest size of a row of photos. */
export function createSectionEntry(
  { finding, reference }: SectionEntry,
  isFirst: boolean,
  bounds: Size,
): WordBlock[] {
  if (reference === null) return createFinding(finding, isFirst, bounds);
  const children = [
    ...createRuns(finding.number, { bold: true }),
    ...createRuns(`  ${finding.title}`),
    ...createRuns(finding.visitName === null ? '' : ` · ${finding.visitName}`, MUTED),
    createTab(),
    ...createRuns(reference, { ...MUTED, size: 17 }),
  ];
  return [new Paragraph({ style: 'Reference', children })];
}
