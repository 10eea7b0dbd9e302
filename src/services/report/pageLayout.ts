/** The page geometry and colours that PDF and Word share. */
import { colors, tones } from '../../constants/theme';
import type { Size } from '../../domain/markup/geometry';
import type { ReportTone } from '../../domain/report/reportModel';
import { PAPER_SIZES, type PageMargins, type PaperSize } from '../../platform/Printer';

/** In points. The footer sits in the bottom margin. */
export const PAGE_MARGINS: PageMargins = { top: 40, right: 40, bottom: 52, left: 40 };

const PIXELS_PER_POINT = 96 / 72;
/** Room for a finding's title, details and one line of text, and its share of a section bar. */
const FINDING_TEXT_HEIGHT = 100;
const MIN_PHOTO_SCALE = 0.75;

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

/**
 * Lowers a finding's photos so that it still takes a third of a page with `textHeight` pixels of text. Text
 * that would make them too small leaves them at full size.
 */
export function shrinkPhotoRowBounds(bounds: Size, textHeight: number): Size {
  const height = Math.min(bounds.height, bounds.height + FINDING_TEXT_HEIGHT - textHeight);
  return height >= bounds.height * MIN_PHOTO_SCALE ? { ...bounds, height } : bounds;
}

export function getToneColors(tone: ReportTone): { text: string; tint: string; stripe: string } {
  const text = colors[tones[tone].foreground];
  return { text, tint: colors[tones[tone].background], stripe: tone === 'open' ? colors.openFill : text };
}

/** Returns the widths of the overview's columns. The finding's title takes what the others leave. */
export function getOverviewColumnWidths(contentWidth: number): number[] {
  const [number, area, owner, due, status] = [50, 100, 96, 60, 118];
  return [number, area, contentWidth - (number + area + owner + due + status), owner, due, status];
}
