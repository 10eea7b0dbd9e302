import type { Size } from '../../../domain/markup/geometry';
import { toPrintableText } from '../../../domain/report/printableText';
import type { ReportBadge, ReportImage, ReportTone } from '../../../domain/report/reportModel';

/** A run of HTML between two positions at which a page may end. */
export interface HtmlBlock {
  /** Its `<img>` tags have no `src` until `inlineImages` fills them from `images`, in order. */
  html: string;
  images: ReportImage[];
  /** In CSS pixels. It is exact for photos and estimated for text. */
  height: number;
  /** `inside` lets a page end within the block, and `before` starts a page with it. */
  pageBreak?: 'inside' | 'before';
  /** Makes the block again with its photos up to `maxPixels` lower, to fill a page. */
  shrinkage?: { maxPixels: number; createBlock: (pixels: number) => HtmlBlock };
}

const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const BADGE_ICONS: Record<ReportTone, string> = {
  critical: '<path d="M12 3 22 21H2ZM12 10v4m0 3.5v.1"/>',
  open: '<circle cx="12" cy="12" r="9"/>',
  done: '<path d="m4 13 5 5L20 7"/>',
  info: '<path d="M12 5v14M5 12h14"/>',
};

export function escapeHtml(text: string): string {
  return toPrintableText(text).replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Escapes user text, and keeps its writing direction from reordering the text around it. */
export function renderText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

export function renderImage({ width, height }: Size): string {
  return `<img width="${width}" height="${height}">`;
}

export function renderBadge({ label, tone }: ReportBadge): string {
  return `<span class="badge ${tone}"><svg viewBox="0 0 24 24">${BADGE_ICONS[tone]}</svg>${renderText(label)}</span>`;
}

export function createBlock(html: string, height: number, images: ReportImage[] = []): HtmlBlock {
  return { html, height, images };
}

export function createHeading(text: string): HtmlBlock {
  return createBlock(`<h2 class="heading">${text}</h2>`, 55);
}

export function getTotalHeight(blocks: readonly HtmlBlock[]): number {
  return blocks.reduce((total, block) => total + block.height, 0);
}

/** Joins blocks into one that no page break divides. WebKit ignores `break-after: avoid`. */
export function keepTogether(blocks: readonly HtmlBlock[]): HtmlBlock {
  return createBlock(
    `<div class="keep">${blocks.map((block) => block.html).join('')}</div>`,
    getTotalHeight(blocks),
    blocks.flatMap((block) => block.images),
  );
}

/** Returns `heading` and a `text` that may span pages, with its first lines on the heading's page. */
export function keepWithFlowingText(heading: readonly HtmlBlock[], text: HtmlBlock): HtmlBlock[] {
  const block = keepTogether(heading);
  return [
    { ...block, html: `<div class="keep lead-in">${block.html}</div>` },
    { ...text, pageBreak: 'inside' },
  ];
}

/** User text is escaped, so every `<img ` in `html` comes from `renderImage`. */
export function inlineImages(html: string, dataUris: readonly string[]): string {
  const [start = '', ...tails] = html.split('<img ');
  return start + tails.map((tail, index) => `<img src="${dataUris[index] ?? ''}" ${tail}`).join('');
}
