/** Paper sizes in points (1/72 inch). */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
} as const;

export type PaperSize = keyof typeof PAPER_SIZES;

/** In points. */
export interface PageMargins {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface PrintRequest {
  /** A whole document with its images and fonts inlined as data URIs, and no `@page` rule. */
  html: string;
  paperSize: PaperSize;
  margins: PageMargins;
}

export interface Printer {
  /** Returns the URI of a new PDF in the cache. The caller takes it with `FileStore.moveFromUri`. */
  printHtml(request: PrintRequest): Promise<string>;
}

/** Returns `html` with its margins as CSS, which is how Chromium and Android's WebView take them. */
export function appendPageRule({ html, margins: { top, right, bottom, left } }: PrintRequest): string {
  return `${html}<style>@page { margin: ${[top, right, bottom, left].join('pt ')}pt; }</style>`;
}
