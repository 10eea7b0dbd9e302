import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import * as unpdf from 'unpdf';

/** Jest's environment provides a copy that is loaded outside the sandbox. */
const { extractImages, getDocumentProxy } = (globalThis as { unpdf?: typeof unpdf }).unpdf ?? unpdf;

export interface PdfImage {
  width: number;
  height: number;
  /** The decoded pixels as a PNG file, for `sharp`. */
  png: Buffer;
}

/** unpdf is pinned to 1.3: on Node 20 its later pdf.js drops drawing operations without an error. */
async function openPdf(path: string): ReturnType<typeof getDocumentProxy> {
  return getDocumentProxy(new Uint8Array(await readFile(path)), { verbosity: 0, stopAtErrors: true });
}

/** Returns each page's text as pdf.js reads it, with every run of white space as one space. */
export async function readPdfPages(path: string): Promise<string[]> {
  const document = await openPdf(path);
  const pages: string[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join('');
    pages.push(text.replace(/\s+/g, ' ').trim());
  }
  await document.destroy();
  return pages;
}

export async function readPdfText(path: string): Promise<string> {
  return (await readPdfPages(path)).join(' ');
}

/** Returns the images that each page draws, in drawing order. */
export async function readPdfImages(path: string): Promise<PdfImage[][]> {
  const document = await openPdf(path);
  const pages: PdfImage[][] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const images = (await extractImages(document, pageNumber)).map(
      async ({ data, width, height, channels }) => {
        const png = await sharp(Buffer.from(data), { raw: { width, height, channels } }).png().toBuffer();
        return { width, height, png };
      },
    );
    pages.push(await Promise.all(images));
  }
  await document.destroy();
  return pages;
}
