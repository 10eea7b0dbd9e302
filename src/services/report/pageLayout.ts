/** The page geometry and colours that PDF and Word share. */
import { colors, tones } from '../../constants/theme';
import type { Size } from '../../domain/markup/geometry';
import {
  REPORT_LABELS,
  type OverviewField,
  type ReportFinding,
  type ReportTone,
} from '../../domain/report/reportModel';
import { PAPER_SIZES, type PageMargins, type PaperSize } from '../../platform/Printer';

/** In points. The footer sits in the bottom margin. */
export const PAGE_MARGINS: PageMargins = { top: 40, right: 40, bottom: 52, left: 40 };

const PIXELS_PER_POINT = 96 / 72;
/** Room for a finding's title, details and one line of text, and its share of a section bar. */
const FINDING_TEXT_HEIGHT = 100;

export const LOGO_BOUNDS: Size = { width: 180, height: 52 };
export const SIGNATURE_BOUNDS: Size = { width: 240, height: 72 };

/** Returns the area inside the margins, in CSS pixels. */
export function getContentSize(paperSize: PaperSize): Size {
  const { width, height } = PAPER_SIZES[paperSize];
  return {
    width: Math.floor((width - PAGE_MARGINS.left - PAGE_MARGINS.right) * PIXELS_PER_POINT),
    height: Math.floor((height - PAGE_MARGINS.top - PAGE_MARGINS.bottom) * PIXELS_PER_POINT),
  };
}

/** Returns the largest row of photos with which three findings fit on a page. */
export function getPhotoRowBounds(paperSize: PaperSize): Size {
  const { width, height } = getContentSize(paperSize);
  return { width, height: Math.floor(height / 3) - FINDING_TEXT_HEIGHT };
}

export function getToneColors(tone: ReportTone): { text: string; tint: string; stripe: string } {
  const text = colors[tones[tone].foreground];
  return { text, tint: colors[tones[tone].background], stripe: tone === 'open' ? colors.openFill : text };
}

export interface OverviewColumn {
  field: OverviewField;
  label: string;
  width: number;
}

/** In print order. The title takes the width that the others leave. */
const OVERVIEW_WIDTHS: [OverviewField, number | null][] = [
  ['number', 50],
  ['area', 108],
  ['title', null],
  ['owner', 108],
  ['due', 60],
  ['status', 118],
];

/** Returns the overview's columns, without those that are empty in every row. */
export function getOverviewColumns(
  findings: readonly ReportFinding[],
  contentWidth: number,
): OverviewColumn[] {
  const columns = OVERVIEW_WIDTHS.filter(
    ([field]) => field === 'status' || findings.some((finding) => finding[field] !== ''),
  );
  const titleWidth = columns.reduce((remainder, [, width]) => remainder - (width ?? 0), contentWidth);
  return columns.map(([field, width]) => ({
    field,
    label: REPORT_LABELS.overviewColumns[field],
    width: width ?? titleWidth,
  }));
}
