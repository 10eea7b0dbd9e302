import {
  Document,
  Footer,
  PageNumber,
  Paragraph,
  Tab,
  TabStopType,
  TextRun,
  type IStylesOptions,
} from 'docx';

import { colors } from '../../../constants/theme';
import { toPrintableText } from '../../../domain/report/printableText';
import { REPORT_LABELS, type Report } from '../../../domain/report/reportModel';
import { PAPER_SIZES } from '../../../platform/Printer';
import { getContentSize, PAGE_MARGINS } from '../pageLayout';
import {
  createBorder,
  createShading,
  toWordColor,
  TWIPS_PER_PIXEL,
  TWIPS_PER_POINT,
  type WordBlock,
} from './wordElements';

const BRAND_COLOR = toWordColor(colors.brand);
const TEXT_COLOR = toWordColor(colors.text);
const MUTED_COLOR = toWordColor(colors.textSecondary);

/** Font sizes are in half points. The font is one that every client has, so that edits match. */
function createStyles(contentWidth: number): IStylesOptions {
  const tabStops = [{ type: TabStopType.RIGHT, position: contentWidth }];
  const createStyle = (id: string, name: string) => ({ id, name, basedOn: 'Normal', quickFormat: true });
  return {
    default: {
      document: { run: { font: 'Arial', size: 20, color: TEXT_COLOR } },
      title: {
        run: { size: 56, bold: true, color: BRAND_COLOR },
        paragraph: { spacing: { before: 480, after: 80 } },
      },
      heading1: {
        run: { size: 27, bold: true, color: TEXT_COLOR },
        paragraph: { keepNext: true, outlineLevel: 0, spacing: { before: 360, after: 100 } },
      },
      heading2: {
        run: { size: 22, bold: true, color: TEXT_COLOR },
        paragraph: { keepNext: true, keepLines: true, outlineLevel: 1, spacing: { before: 160, after: 60 } },
      },
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true, paragraph: { widowControl: true } },
      {
        ...createStyle('Subtitle', 'Subtitle'),
        run: { size: 27, color: MUTED_COLOR },
        paragraph: { spacing: { after: 120 } },
      },
      { ...createStyle('BodyText', 'Body Text'), paragraph: { spacing: { after: 60, line: 264 } } },
      {
        ...createStyle('Caption', 'caption'),
        run: { size: 17, color: MUTED_COLOR },
        paragraph: { spacing: { after: 50 } },
      },
      { ...createStyle('TableText', 'Table Text'), run: { size: 18 } },
      { ...createStyle('Photos', 'Photos'), paragraph: { spacing: { before: 40, after: 100 } } },
      {
        ...createStyle('Reference', 'Reference'),
        paragraph: { spacing: { before: 80, after: 80 }, tabStops },
      },
      {
        ...createStyle('Warning', 'Warning'),
        run: { color: toWordColor(colors.open) },
        paragraph: {
          spacing: { before: 240 },
          shading: createShading(colors.openTint),
          border: { top: createBorder(colors.openTint, 4, 4), bottom: createBorder(colors.openTint, 4, 4) },
        },
      },
      { ...createStyle('Footer', 'footer'), run: { size: 16, color: MUTED_COLOR }, paragraph: { tabStops } },
    ],
  };
}

/** Returns a document with the report's styles, page and footer, and `children` as its body. */
export function createWordDocument(report: Report, children: readonly WordBlock[]): Document {
  const { width, height } = PAPER_SIZES[report.paperSize];
  const toTwips = (points: number): number => points * TWIPS_PER_POINT;
  const { top, right, bottom, left } = PAGE_MARGINS;
  const author = toPrintableText(report.author ?? REPORT_LABELS.footer);
  const footerRuns = [
    new TextRun({ children: [REPORT_LABELS.footer, new Tab()] }),
    ...[PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES].map((child) => new TextRun({ children: [child] })),
  ];
  return new Document({
    title: toPrintableText(report.title),
    creator: author,
    lastModifiedBy: author,
    styles: createStyles(getContentSize(report.paperSize).width * TWIPS_PER_PIXEL),
    sections: [
      {
        properties: {
          page: {
            size: { width: toTwips(width), height: toTwips(height) },
            margin: {
              top: toTwips(top),
              right: toTwips(right),
              bottom: toTwips(bottom),
              left: toTwips(left),
              footer: toTwips(bottom / 2),
            },
          },
        },
        footers: {
          default: new Footer({ children: [new Paragraph({ style: 'Footer', children: footerRuns })] }),
        },
        children,
      },
    ],
  });
}
