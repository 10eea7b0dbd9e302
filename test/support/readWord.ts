import { readFile } from 'node:fs/promises';

import mammoth from 'mammoth';

export interface WordContent {
  /** Headings are `<h1>` and `<h2>`, and each image's `src` is its index in `images`. */
  html: string;
  /** Every run of white space is one space. */
  text: string;
  images: Buffer[];
}

/** Reads a Word file with mammoth, which shares no code with the writer. */
export async function readWord(path: string): Promise<WordContent> {
  const buffer = await readFile(path);
  const images: Promise<Buffer>[] = [];
  const convertImage = mammoth.images.imgElement((image) =>
    Promise.resolve({ src: String(images.push(image.readAsBuffer()) - 1) }),
  );
  const { value: html } = await mammoth.convertToHtml({ buffer }, { convertImage });
  const text = html
    .replace(/<\/(p|h\d)>|<br \/>/g, ' ')
    .replace(/<[^>]+>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&quot;', '"')
    .replaceAll('&amp;', '&');
  return { html, text: text.replace(/\s+/g, ' ').trim(), images: await Promise.all(images) };
}
