/** The small parts of a Word report. docx takes image sizes in pixels and other lengths in twips. */
import {
  BorderStyle,
  ImageRun,
  ShadingType,
  Table,
  TableLayoutType,
  TextRun,
  type IBorderOptions,
  type IRunOptions,
  type IShadingAttributesProperties,
  type Paragraph,
  type TableRow,
  TableBorders,
} from 'docx';

import type { Size } from '../../../domain/markup/geometry';
import { toPrintableText } from '../../../domain/report/printableText';
import type { ReportBadge, ReportImage } from '../../../domain/report/reportModel';
import { RIGHT_TO_LEFT_LETTERS } from '../../../domain/textDirection';
import { getToneColors } from '../pageLayout';
import { createImagePlaceholder } from './DocxArchive';

export type WordBlock = Paragraph | Table;

export const TWIPS_PER_PIXEL = 15;
export const TWIPS_PER_POINT = 20;

/** Right-to-left words, with the spaces, digits and punctuation between them. */
const RIGHT_TO_LEFT_SPAN = new RegExp(
  `([${RIGHT_TO_LEFT_LETTERS}](?:[${RIGHT_TO_LEFT_LETTERS} -@]*[${RIGHT_TO_LEFT_LETTERS}])?)`,
);

export function toWordColor(color: string): string {
  return color.slice(1);
}

export function createShading(color: string): IShadingAttributesProperties {
  return { type: ShadingType.CLEAR, color: 'auto', fill: toWordColor(color) };
}

/** `size` is in eighths of a point, and `space` in points. */
export function createBorder(color: string, size: number, space = 0): IBorderOptions {
  return { style: BorderStyle.SINGLE, color: toWordColor(color), size, space };
}

/** Returns user text as runs. Word needs a line break as an element, and right-to-left text in its own run. */
export function createRuns(text: string, options: IRunOptions = {}): TextRun[] {
  return toPrintableText(text)
    .split('\n')
    .flatMap((line, lineIndex) => [
      ...(lineIndex > 0 ? [new TextRun({ break: 1 })] : []),
      // `split` puts the captured spans at the odd indexes.
      ...line.split(RIGHT_TO_LEFT_SPAN).flatMap((span, index) => {
        return span === ''
          ? []
          : new TextRun({ ...options, text: span, rightToLeft: index % 2 === 1 || undefined });
      }),
    ]);
}

export function createBadgeRuns({ label, tone }: ReportBadge): TextRun[] {
  const { text, tint } = getToneColors(tone);
  return createRuns(`\u00a0${label}\u00a0`, {
    bold: true,
    size: 17,
    color: toWordColor(text),
    shading: createShading(tint),
  });
}

export function createImageRun(
  { filePath }: ReportImage,
  { width, height }: Size,
  description: string,
): ImageRun {
  const name = toPrintableText(description);
  return new ImageRun({
    type: filePath.endsWith('.png') ? 'png' : 'jpg',
    data: createImagePlaceholder(filePath),
    transformation: { width, height },
    altText: { name, description: name },
  });
}

/** Returns a table without borders. `columnWidths` are in pixels, and `padding` in twips. */
export function createTable(
  rows: TableRow[],
  columnWidths: readonly number[],
  padding = { horizontal: 0, vertical: 0 },
): Table {
  const widths = columnWidths.map((width) => Math.round(width * TWIPS_PER_PIXEL));
  return new Table({
    rows,
    columnWidths: widths,
    width: { type: 'dxa', size: widths.reduce((total, width) => total + width, 0) },
    layout: TableLayoutType.FIXED,
    borders: TableBorders.NONE,
    margins: {
      top: padding.vertical,
      bottom: padding.vertical,
      left: padding.horizontal,
      right: padding.horizontal,
    },
  });
}
